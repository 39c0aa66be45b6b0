import { filterApps, indexApps } from './appList'

const NOW_MS = Date.parse('2027-03-10T12:00:00Z')

function listLabels(entries, criteria = {}) {
  const apps = new Map(
    entries.map((entry, index) => {
      const packageName = `org.example.app${index}`
      const defaults = {
        micGranted: true,
        trusted: false,
        isNew: false,
        lastSeenAt: null,
      }
      return [packageName, { packageName, ...defaults, ...entry }]
    })
  )
  return filterApps(indexApps(apps), {
    filter: 'all',
    query: '',
    nowMs: NOW_MS,
    ...criteria,
  }).map(({ label }) => label)
}

describe('order', () => {
  it('lists new apps first, then granted ones', () => {
    const apps = [
      { label: 'A', micGranted: false },
      { label: 'B' },
      { label: 'C', isNew: true },
    ]

    expect(listLabels(apps)).toEqual(['C', 'B', 'A'])
  })

  it('sorts labels regardless of letter case and accents', () => {
    const apps = [{ label: 'Zoom' }, { label: 'Écho' }, { label: 'audio' }]

    expect(listLabels(apps)).toEqual(['audio', 'Écho', 'Zoom'])
  })
})

describe('filters', () => {
  const apps = [
    { label: 'Camera', micGranted: false, trusted: true },
    { label: 'Recorder' },
  ]

  it('keeps the apps that hold the permission for granted', () => {
    expect(listLabels(apps, { filter: 'granted' })).toEqual(['Recorder'])
  })

  it('keeps a trusted app for trusted, also without the permission', () => {
    expect(listLabels(apps, { filter: 'trusted' })).toEqual(['Camera'])
  })

  it('keeps the apps used within seven days for recent', () => {
    const usedApps = [
      { label: 'At the cutoff', lastSeenAt: '2027-03-03T12:00:00.000Z' },
      { label: 'Before the cutoff', lastSeenAt: '2027-03-03T11:59:59.999Z' },
      { label: 'Never' },
    ]

    expect(listLabels(usedApps, { filter: 'recent' })).toEqual([
      'At the cutoff',
    ])
  })

  it('lists the latest use first for recent', () => {
    const usedApps = [
      { label: 'A', lastSeenAt: '2027-03-08T12:00:00.000Z' },
      { label: 'B', lastSeenAt: '2027-03-09T12:00:00.000Z' },
    ]

    expect(listLabels(usedApps, { filter: 'recent' })).toEqual(['B', 'A'])
  })
})

describe('search', () => {
  const apps = [
    { label: 'Voice Mémo' },
    { label: 'Memo (beta)', micGranted: false },
    { label: 'Camera' },
  ]

  it('matches any part of the normalized label', () => {
    expect(listLabels(apps, { query: ' MEMO ' })).toEqual([
      'Voice Mémo',
      'Memo (beta)',
    ])
  })

  it('reads the query as text, not as a pattern', () => {
    expect(listLabels(apps, { query: '(' })).toEqual(['Memo (beta)'])
  })

  it('applies together with the filter', () => {
    expect(listLabels(apps, { query: 'memo', filter: 'granted' })).toEqual([
      'Voice Mémo',
    ])
  })
})
