const { TestEnvironment } = require('jest-environment-node')

/** Applies `testEnvironmentOptions.timeZone`. A test needs `setTimeZone`: its env is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone
    super(config, context)
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone
    }
  }
}
