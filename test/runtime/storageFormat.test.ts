import { createGuardRepository } from '@/services/storage/guardRepository'
import { FakeStorage } from '../fakes/fakeStorage'
// Written by release 1.0.0. Every later release must open it; never edit it.
import formatOneValues from '../fixtures/storage-format-1.json'

describe('storage format 1', () => {
  async function openFixture() {
    const storage = new FakeStorage()
    await storage.setMany(formatOneValues)
    const repository = createGuardRepository(storage)
    const state = await repository.loadState()
    await repository.sessions.readNextPage()
    await repository.intervals.readNextPage()
    return {
      ...state,
      settings: Object.entries(state.settings),
      apps: [...state.apps.values()],
      'sessions.0': repository.sessions.getLoadedPages().flat(),
      'intervals.0': repository.intervals.getLoadedPages().flat(),
    }
  }

  it.each(Object.keys(formatOneValues))('opens %s whole', async (key) => {
    const expectedRecords = JSON.parse(formatOneValues[key]).records

    const value = (await openFixture())[key]

    const records = Array.isArray(value) ? value : [value]
    expect(records).toMatchObject(expectedRecords)
  })

  it('holds every kind of session', async () => {
    expect((await openFixture())['sessions.0']).toMatchObject([
      { durationSec: 20, outcome: 'alerted' },
      { durationSec: 30, outcome: 'trusted' },
      { durationSec: 40, outcome: 'blocked' },
      { durationSec: 50, lockResult: 'not_silenced' },
    ])
  })
})
