const { TestEnvironment } = require('jest-environment-node');

/** Adds `setProcessTimeZone`. Tests get a copy of `process.env`, so they cannot set TZ themselves. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('America/Chicago');
  }
};
