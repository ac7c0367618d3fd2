import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { LoadingView } from '../../components/common/loading-view';
import { Screen } from '../../components/common/screen';
import { TopBar } from '../../components/common/top-bar';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import type { WritableBlock } from '../../services/tag-writing-service';
import { BlockList } from './block-list';
import { NfcGuard } from './nfc-guard';

export function BlockListScreen(): ReactElement {
  const { listBlocks } = useServices().tagWriting;
  const [blocks, setBlocks] = useState<WritableBlock[] | null>(null);
  const { failureReason, runAction: loadBlocks } = useAsyncAction(
    useCallback(async () => setBlocks(await listBlocks()), [listBlocks]),
  );

  // Reloading on focus marks the block that was just written; the list keeps its scroll position.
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
