import type { LaunchableApp } from '../../mobile/src/adapters/lock-module';

export const PACKAGE_NAMES = {
  hushblock: 'app.hushblock',
  launcher: 'com.example.launcher',
  dialer: 'com.example.dialer',
  sms: 'com.example.messages',
  alarmClock: 'com.example.clock',
  inCall: 'com.android.incallui',
  keyboard: 'com.example.keyboard',
  systemUi: 'com.android.systemui',
  settings: 'com.android.settings',
  packageInstaller: 'com.android.packageinstaller',
  social: 'com.example.social',
  video: 'com.example.video',
  game: 'com.example.game',
  glucoseMonitor: 'com.example.glucose',
  hearingAid: 'com.example.hearing',
  speechAid: 'com.example.speech',
} as const;

export const SYSTEM_EXEMPT_PACKAGES: string[] = [
  PACKAGE_NAMES.hushblock,
  PACKAGE_NAMES.launcher,
  PACKAGE_NAMES.dialer,
  PACKAGE_NAMES.sms,
  PACKAGE_NAMES.alarmClock,
  PACKAGE_NAMES.inCall,
];

export const TRANSIENT_PACKAGES: string[] = [PACKAGE_NAMES.keyboard, PACKAGE_NAMES.systemUi];

export const OVERLAY_HIDING_PACKAGES: string[] = [
  PACKAGE_NAMES.settings,
  PACKAGE_NAMES.packageInstaller,
];

function buildLaunchableApp(packageName: string, label: string, color: string): LaunchableApp {
  const icon =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">' +
    `<rect width="48" height="48" rx="12" fill="${color}"/>` +
    '<text x="24" y="32" fill="#fff" font-family="sans-serif" font-size="24" font-weight="700" ' +
    `text-anchor="middle">${label.charAt(0)}</text></svg>`;
  return { packageName, label, iconUri: `data:image/svg+xml,${encodeURIComponent(icon)}` };
}

export const LAUNCHABLE_APPS: LaunchableApp[] = [
  buildLaunchableApp(PACKAGE_NAMES.social, 'Chatter', '#7C3AED'),
  buildLaunchableApp(PACKAGE_NAMES.glucoseMonitor, 'Glucose Monitor', '#047857'),
  buildLaunchableApp(PACKAGE_NAMES.hearingAid, 'Hearing Aid', '#0369A1'),
  buildLaunchableApp(PACKAGE_NAMES.game, 'Puzzle Dash', '#C2410C'),
  buildLaunchableApp(PACKAGE_NAMES.speechAid, 'Speech Board', '#4D7C0F'),
  buildLaunchableApp(PACKAGE_NAMES.video, 'Videos', '#BE123C'),
];
