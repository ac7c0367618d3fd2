import type { ReactElement } from 'react';

import { Screen } from '../../components/common/screen';
import { StatusView } from '../../components/common/status-view';
import { TopBar } from '../../components/common/top-bar';
import { Button } from '../../components/ui/button';
import { useTagWriting, type TagResult } from '../../hooks/use-tag-writing';
import type { RootScreenProps } from '../../navigation/routes';
import type { WritableBlock } from '../../services/tag-writing-service';
import { NfcGuard } from './nfc-guard';
import { ReadOnlyButton } from './read-only-button';
import { RESULT_MESSAGES, WAITING_TITLES } from './tag-messages';
import { UnsavedTagBanner } from './unsaved-tag-banner';

/** The results that leave a working sticker. */
const FINISHED_STATUSES: TagResult['status'][] = ['written', 'madeReadOnly', 'unsupported'];

export function TagWritingScreen({
  navigation,
  route,
}: RootScreenProps<'TagWriting'>): ReactElement {
  const { block } = route.params;
  return (
    <Screen>
      <TopBar title="Write a sticker" subtitle={block.label} />
      <NfcGuard>
        <TagWriter block={block} onClose={navigation.goBack} />
      </NfcGuard>
    </Screen>
  );
}

function TagWriter({
  block,
  onClose,
}: {
  block: WritableBlock;
  onClose: () => void;
}): ReactElement {
  const { operation, result, startOperation } = useTagWriting(block);

  if (!result) {
    return (
      <StatusView
        icon="nfc"
        isPulsing
        title={WAITING_TITLES[operation]}
        description="Use the back of the phone, and keep it still."
      >
        <Button label="Cancel" variant="text" onPress={onClose} />
      </StatusView>
    );
  }
  return (
    <StatusView {...RESULT_MESSAGES[result.status]}>
      {result.status === 'written' && !result.isSaved && (
        <UnsavedTagBanner block={block} tagUid={result.tagUid} />
      )}
      {FINISHED_STATUSES.includes(result.status) ? (
        <>
          <Button label="Done" onPress={onClose} />
          <Button
            label="Write another sticker"
            variant="outline"
            onPress={() => startOperation('write')}
          />
        </>
      ) : (
        <Button label="Try again" onPress={() => startOperation(operation)} />
      )}
      {result.status === 'written' && (
        <ReadOnlyButton onConfirm={() => startOperation('makeReadOnly')} />
      )}
      {result.status === 'otherBlock' && (
        <Button label="Replace it" variant="outline" onPress={() => startOperation('overwrite')} />
      )}
    </StatusView>
  );
}
