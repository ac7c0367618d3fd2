import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { LoadingView } from '../../components/common/loading-view';
import { Screen } from '../../components/common/screen';
import { TopBar } from '../../components/common/top-bar';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { BlockList } from './block-list';
import { NfcGuard } from './nfc-guard';

export function BlockListScreen(): ReactElement {
  const {
    result: blocks,
    failureReason,
    runAction: loadBlocks,
  } = useAsyncAction(useServices().tagWriting.listBlocks);

  // Loading on focus shows the sticker that was just written.
  useFocusEffect(
    useCallback(() => {
      void loadBlocks();
    }, [loadBlocks]),
  );

  return (
    <Screen>
      <TopBar title="Set up a block" />
      <NfcGuard>
        {blocks ? (
          <BlockList blocks={blocks} onReload={loadBlocks} />
        ) : (
          <LoadingView subject="your blocks" failureReason={failureReason} onRetry={loadBlocks} />
        )}
      </NfcGuard>
    </Screen>
  );
}
