const { TestEnvironment } = require("jest-environment-node");

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Gives tests the global `setTimeZone`. Their own `process.env` is a copy that Date ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = INITIAL_TIME_ZONE;
  }
};
