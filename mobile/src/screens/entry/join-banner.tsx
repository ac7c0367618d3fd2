import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/banner';
import { useAccountState } from '../../hooks/use-account';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useDeviceState } from '../../hooks/use-device';

export function JoinBanner(): ReactElement | null {
  const removedMembership = useAccountState().profile?.removedMembership;
  const { isOnline } = useDeviceState();
  const sync = useAsyncAction(useServices().sync.syncNow);

  if (!isOnline) return <Banner icon="offline" title="Offline. Connect to check your code." />;
  if (!removedMembership) return null;
  return (
    <Banner
      icon="people"
      title={`You were removed from ${removedMembership.organisationName}`}
      detail="An administrator can add you back."
      action={{ label: 'Check again', onPress: sync.runAction, isLoading: sync.isPending }}
    />
  );
}
