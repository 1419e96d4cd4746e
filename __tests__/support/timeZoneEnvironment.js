const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the zone of its `@time-zone` docblock pragma. A test cannot set TZ itself,
 * because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
