import { useState, type ReactElement } from 'react';

import { MessageSheet } from '../../components/common/message-sheet';
import { Button } from '../../components/ui/button';

export function ReadOnlyButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Make read-only" variant="text" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <MessageSheet
          icon="lock"
          tone="warning"
          title="Make it read-only?"
          description="This is permanent. Nobody can erase or rewrite the sticker, so you'll need a new one if you replace this block's code."
          action={{ label: 'Make read-only for good', variant: 'destructive', onPress: onConfirm }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
