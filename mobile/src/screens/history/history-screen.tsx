import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { FailureBanner } from '../../components/common/failure-banner';
import { LoadingView } from '../../components/common/loading-view';
import { Screen, ScreenSection } from '../../components/common/screen';
import { StatusView } from '../../components/common/status-view';
import { TabHeader } from '../../components/common/tab-header';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useHistoryWeek } from '../../hooks/use-history-week';
import { useTheme } from '../../hooks/use-theme';
import { HistoryList } from './history-list';
import { WeekPager } from './week-pager';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const week = useHistoryWeek();
  const refresh = useAsyncAction(useServices().history.refreshHistory);
  const isIncomplete = week.status === 'ready' && !week.isRestored;
  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );

  function renderContent(): ReactElement {
    if (week.status !== 'ready') {
      return (
        <LoadingView
          subject="your history"
          failureReason={week.status === 'failed' ? 'unexpected' : undefined}
          onRetry={() => week.showWeek(0)}
        />
      );
    }
    if (week.isHistoryEmpty) {
      return (
        <StatusView
          icon="clock"
          title="No locks yet"
          description="Tap your block when a lesson, meeting or dinner starts. Your locks will appear here."
          refreshControl={refreshControl}
        >
          <Button
            label="Go to Home"
            variant="outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </StatusView>
      );
    }
    return <HistoryList week={week} refreshControl={refreshControl} />;
  }

  return (
    <Screen>
      <TabHeader title="History" trailing={!week.isHistoryEmpty && <WeekPager week={week} />} />
      {(refresh.failureReason || isIncomplete) && (
        <ScreenSection>
          <FailureBanner reason={refresh.failureReason} />
          {isIncomplete && (
            <Banner
              icon="download"
              tone="neutral"
              title="Earlier locks not downloaded yet"
              action={{
                label: 'Try again',
                onPress: refresh.runAction,
                isLoading: refresh.isPending,
              }}
            />
          )}
        </ScreenSection>
      )}
      {renderContent()}
    </Screen>
  );
}
