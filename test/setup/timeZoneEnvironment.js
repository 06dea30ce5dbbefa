const { TestEnvironment } = require("jest-environment-node");

const DEFAULT_TIME_ZONE = "UTC";

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Exposes setTimeZone(): a test's own `process.env` is a copy, on which TZ has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone(DEFAULT_TIME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setTimeZone(DEFAULT_TIME_ZONE);
  }
};
