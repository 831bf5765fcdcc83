const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Provides `setProcessTimeZone`. In Jest's sandbox `process.env` is a copy, so `TZ` has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
