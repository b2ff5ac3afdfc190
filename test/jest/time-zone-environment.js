const { TestEnvironment } = require('jest-environment-node')

/** Applies `testEnvironmentOptions.timeZone`. A test cannot: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone
    super(config, context)
  }
}
