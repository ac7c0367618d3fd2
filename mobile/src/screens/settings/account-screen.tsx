import type { ReactElement } from 'react';

import { Screen, ScreenBody } from '../../components/common/screen';
import { TopBar } from '../../components/common/top-bar';
import { AccountCard } from './account-card';
import { AccountRows } from './account-rows';

/** Sign-out and deletion for an account that has not reached the tabs. */
export function AccountScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Account" />
      <ScreenBody>
        <AccountCard />
        <AccountRows />
      </ScreenBody>
    </Screen>
  );
}
