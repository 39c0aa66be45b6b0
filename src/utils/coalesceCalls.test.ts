import { coalesceCalls } from './coalesceCalls'

it('runs once for calls that precede the run', async () => {
  const task = jest.fn(async () => {})
  const run = coalesceCalls(task)

  await Promise.all([run(), run(), run()])

  expect(task).toHaveBeenCalledTimes(1)
})

it('runs once more for calls during a run', async () => {
  let finishFirstRun
  const task = jest
    .fn(async () => {})
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)))
  const run = coalesceCalls(task)
  void run()
  await Promise.resolve()

  const laterRuns = [run(), run()]
  finishFirstRun()
  await Promise.all(laterRuns)

  expect(task).toHaveBeenCalledTimes(2)
})
