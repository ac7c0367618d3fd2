import type { ReactElement } from 'react';

import { LoadingView } from '../../components/common/loading-view';
import { Screen } from '../../components/common/screen';
import { TopBar } from '../../components/common/top-bar';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncData } from '../../hooks/use-async-data';
import type { RootScreenProps } from '../../navigation/routes';
import { EssentialAppPicker } from './essential-app-picker';

export function EssentialAppsScreen({
  navigation,
}: RootScreenProps<'EssentialApps'>): ReactElement {
  const apps = useAsyncData(useServices().essentialApps.listApps);
  return (
    <Screen>
      <TopBar title="Essential apps" />
      {apps.result ? (
        <EssentialAppPicker apps={apps.result} onSaved={navigation.goBack} />
      ) : (
        <LoadingView
          subject="your apps"
          failureReason={apps.failureReason}
          onRetry={apps.runAction}
        />
      )}
    </Screen>
  );
}
