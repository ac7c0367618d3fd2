import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '../../components/ui/banner';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useQueuedLockSessions } from '../../hooks/use-history-entries';
import { useHomeNotice, type HomeNotice } from '../../hooks/use-home-notice';
import { formatCount } from '../../utils/format-text';

export function HomeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const notice = useHomeNotice();
  const queuedCount = useQueuedLockSessions().length;
  const sync = useAsyncAction(useServices().sync.syncNow);
  if (!notice) return null;

  const queueMessage = `${formatCount(queuedCount, 'lock')} waiting to upload`;
  const permissionsAction = { label: 'Turn on', onPress: () => navigation.navigate('Permissions') };
  const syncAction = { label: 'Try again', onPress: sync.runAction, isLoading: sync.isPending };
  const banners: Record<HomeNotice, BannerProps> = {
    protectionOff: {
      icon: 'warning',
      title: 'Lock protection off',
      detail: 'Shown as interrupted',
      action: permissionsAction,
    },
    permissionMissing: {
      icon: 'warning',
      title: 'A permission is off',
      detail: "Locks won't cover apps",
      action: permissionsAction,
    },
    // It has no action because the lock would cover the browser that shows the sign-in page.
    signInExpired: {
      icon: 'clock',
      title: 'Your sign-in has expired',
      detail: 'Sign in again once this lock ends',
    },
    blocksNotDownloaded: {
      icon: 'download',
      title: 'Blocks not downloaded yet',
      detail: 'Connect once to get them',
      action: syncAction,
    },
    essentialAppsOverLimit: {
      icon: 'health',
      title: 'Your essential apps limit was lowered',
      action: { label: 'Choose', onPress: () => navigation.navigate('EssentialApps') },
    },
    offline: {
      icon: 'offline',
      title: 'Offline. Locks still work and upload later.',
      detail: queuedCount > 0 ? queueMessage : undefined,
    },
    uploadsWaiting: { icon: 'upload', tone: 'neutral', title: queueMessage, action: syncAction },
    noBlocks: {
      icon: 'block',
      tone: 'neutral',
      title: 'Your group has no blocks yet',
      detail: 'An administrator adds them',
    },
  };
  return <Banner {...banners[notice]} />;
}
