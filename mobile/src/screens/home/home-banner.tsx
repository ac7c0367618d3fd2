import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '../../components/ui/banner';
import { failureMessages } from '../../config/failure-messages';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useQueuedLockSessions } from '../../hooks/use-history-entries';
import { useHomeNotice, type HomeNotice } from '../../hooks/use-home-notice';
import { formatCount } from '../../utils/format-text';

export function HomeBanner(): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const notice = useHomeNotice();
  const queuedCount = useQueuedLockSessions().length;
  const signIn = useAsyncAction(services.auth.signIn);
  const sync = useAsyncAction(services.sync.syncNow);
  if (!notice) return null;

  function getSignInDetail(): string {
    if (signIn.failureReason) return failureMessages[signIn.failureReason];
    return signIn.result === 'wrongAccount'
      ? 'Use the account that started this lock'
      : 'Your lock carries on';
  }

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
    signInExpired: {
      icon: 'clock',
      title: 'Your sign-in has expired',
      detail: getSignInDetail(),
      action: { label: 'Sign in', onPress: signIn.runAction, isLoading: signIn.isPending },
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
