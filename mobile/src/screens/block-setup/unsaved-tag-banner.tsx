import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/banner';
import { failureMessages } from '../../config/failure-messages';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import type { WritableBlock } from '../../services/tag-writing-service';

interface UnsavedTagBannerProps {
  block: WritableBlock;
  tagUid: string;
}

export function UnsavedTagBanner({ block, tagUid }: UnsavedTagBannerProps): ReactElement | null {
  const { saveTagUid } = useServices().tagWriting;
  const save = useAsyncAction(async () => {
    await saveTagUid(block, tagUid);
    return 'saved';
  });

  if (save.result === 'saved') return null;
  return (
    <Banner
      icon="upload"
      title="Not shown in the web panel yet"
      detail={
        save.failureReason ? failureMessages[save.failureReason] : 'The sticker works anyway.'
      }
      action={{ label: 'Save again', onPress: save.runAction, isLoading: save.isPending }}
    />
  );
}
