const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'notification-service',
  name: 'StaffroomNotificationService',
  bundleIdentifier: '.notification-service',
  deploymentTarget: '16.4',
  frameworks: ['CryptoKit', 'UserNotifications'],
  // An app group is also a keychain access group, and its name needs no team ID.
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
