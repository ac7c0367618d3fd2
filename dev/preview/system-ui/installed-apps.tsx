import type { Icon } from 'iconsax-react-native';
import Call from 'iconsax-react-native/dist/esm/Call';
import Message from 'iconsax-react-native/dist/esm/Message';
import Setting2 from 'iconsax-react-native/dist/esm/Setting2';
import type { ReactElement } from 'react';

import { Cube } from '../../../mobile/src/components/illustrations/cube';
import { LAUNCHABLE_APPS, PACKAGE_NAMES } from '../../fake-lock-module';

export interface InstalledApp {
  packageName: string;
  label: string;
  icon: ReactElement;
  iconBackground?: string;
}

function buildSystemApp(
  packageName: string,
  label: string,
  Glyph: Icon,
  iconBackground: string,
): InstalledApp {
  return {
    packageName,
    label,
    iconBackground,
    icon: <Glyph size={26} color="#FFFFFF" variant="Bold" />,
  };
}

export const INSTALLED_APPS: InstalledApp[] = [
  {
    packageName: PACKAGE_NAMES.hushblock,
    label: 'Hushblock',
    icon: <Cube size={32} />,
    iconBackground: 'var(--surfaceTint)',
  },
  buildSystemApp(PACKAGE_NAMES.dialer, 'Phone', Call, '#15803D'),
  buildSystemApp(PACKAGE_NAMES.sms, 'Messages', Message, '#2563EB'),
  buildSystemApp(PACKAGE_NAMES.settings, 'Settings', Setting2, '#57606A'),
  ...LAUNCHABLE_APPS.map(({ packageName, label, iconUri }) => ({
    packageName,
    label,
    icon: <img src={iconUri} alt="" />,
  })),
];
