const { TestEnvironment } = require("jest-environment-node");

/** Tests see a copy of `process.env`, so only code outside their sandbox can change the time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    await super.teardown();
  }
};
