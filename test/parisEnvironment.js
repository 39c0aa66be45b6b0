const { TestEnvironment } = require('jest-environment-node')

/** Runs a test file in a zone with daylight saving. A test cannot set `TZ` itself, because Jest hands it a copy of `process.env`. */
module.exports = class ParisEnvironment extends TestEnvironment {
  async setup() {
    this.originalTimeZone = process.env.TZ
    process.env.TZ = 'Europe/Paris'
    await super.setup()
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ
    else process.env.TZ = this.originalTimeZone
    await super.teardown()
  }
}
