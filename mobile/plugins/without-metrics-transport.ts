import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

interface ManifestComponent {
  $: { 'android:name': string; 'tools:node'?: string };
}

/** expo-camera decodes QR codes with ML Kit, which sends usage metrics through these components. */
export default function withoutMetricsTransport(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = addRemovalRules(application.service ?? [], [
      'backends.TransportBackendDiscovery',
      'scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
    application.receiver = addRemovalRules(application.receiver ?? [], [
      'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
    return config;
  });
}

/** Replaces the rules of an earlier prebuild, so that running it again adds no duplicates. */
function addRemovalRules(
  components: ManifestComponent[],
  classNames: string[],
): ManifestComponent[] {
  const unrelatedComponents = components.filter(
    ({ $ }) => !$['android:name'].startsWith(TRANSPORT_PACKAGE),
  );
  return [...unrelatedComponents, ...classNames.map(buildRemovalRule)];
}

function buildRemovalRule(className: string): ManifestComponent {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}
