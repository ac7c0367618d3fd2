import type { ReactElement } from 'react';

import { Screen, ScreenBody } from '../../components/common/screen';
import { TopBar } from '../../components/common/top-bar';
import { Banner } from '../../components/ui/banner';
import { useIsProtectionOn } from '../../hooks/use-device';
import { useIsLocked } from '../../hooks/use-lock';
import { PermissionList } from './permission-list';

export function PermissionsScreen(): ReactElement {
  const isProtectionOn = useIsProtectionOn();
  const isLocked = useIsLocked();
  return (
    <Screen>
      <TopBar title="Permissions" />
      <ScreenBody>
        {isProtectionOn ? (
          <Banner
            icon="shield"
            tone="success"
            title="The lock has what it needs."
            detail={isLocked ? "Android's Settings opens again after this lock." : undefined}
          />
        ) : (
          <Banner icon="warning" title="The lock needs the first two permissions." />
        )}
        <PermissionList />
      </ScreenBody>
    </Screen>
  );
}
