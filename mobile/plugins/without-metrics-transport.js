const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** @param {string} className */
function buildRemovalRule(className) {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

/**
 * expo-camera decodes QR codes with ML Kit, which sends usage metrics through these components.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutMetricsTransport(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalRules(application.service, [
      'backends.TransportBackendDiscovery',
      'scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
    application.receiver = addRemovalRules(application.receiver, [
      'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
    return config;
  });
};

/**
 * Replaces the rules of an earlier prebuild, so that running it again adds no duplicates.
 * @param {{ $: Record<string, string> }[] | undefined} components
 * @param {string[]} classNames
 */
function addRemovalRules(components = [], classNames) {
  const others = components.filter(({ $ }) => !$['android:name'].startsWith(TRANSPORT_PACKAGE));
  return [...others, ...classNames.map(buildRemovalRule)];
}
