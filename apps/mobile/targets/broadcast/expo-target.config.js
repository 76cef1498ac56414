const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'broadcast-upload',
  name: 'Broadcast',
  displayName: name,
  bundleIdentifier: ios.infoPlist.RTCScreenSharingExtension,
  // The app's own. The plugin's default would leave out every iOS before 18.
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS]: ios.entitlements[APP_GROUPS] },
});
