import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccountState } from '../../hooks/use-account';
import { useIsLocked } from '../../hooks/use-lock';
import { DeletionSheet } from './deletion-sheet';
import { SettingsRow } from './settings-row';
import { SignOutSheet } from './sign-out-sheet';

export function AccountRows(): ReactElement {
  const isLocked = useIsLocked();
  const isDeletionRequested = Boolean(useAccountState().profile?.deletionRequestedAt);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View>
      <SettingsRow
        icon="signOut"
        label="Sign out"
        value={isLocked ? 'Not while locked' : undefined}
        isDisabled={isLocked}
        onPress={() => setOpenSheet('signOut')}
      />
      <SettingsRow
        icon="trash"
        label="Request data deletion"
        tone="error"
        value={isDeletionRequested ? 'Requested' : undefined}
        onPress={() => setOpenSheet('deletion')}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && (
        <DeletionSheet isRequested={isDeletionRequested} onClose={closeSheet} />
      )}
    </View>
  );
}
