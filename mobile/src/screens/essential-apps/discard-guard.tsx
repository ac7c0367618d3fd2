import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { MessageSheet } from '../../components/common/message-sheet';

/** While `hasChanges` is set, asks before either back button closes the screen. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  function discardChanges(action: NavigationAction): void {
    setPendingAction(null);
    navigation.dispatch(action);
  }

  return (
    <MessageSheet
      icon="health"
      tone="warning"
      title="Leave without saving?"
      description="Your essential apps will stay as they were."
      action={{ label: 'Discard changes', onPress: () => discardChanges(pendingAction) }}
      closeLabel="Keep choosing"
      onClose={() => setPendingAction(null)}
    />
  );
}
