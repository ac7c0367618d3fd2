import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/button';
import { Column } from '../../components/ui/stack';
import { spacing } from '../../config/theme';
import { useServices } from '../../hooks/use-app-dependencies';
import { useDeviceState, useReadMethod } from '../../hooks/use-device';
import { useIsLocked } from '../../hooks/use-lock';

/** The Scanner stays reachable in NFC mode, since a block may have a printed QR and no sticker. */
export function ReaderActions(): ReactElement {
  const navigation = useNavigation();
  const { openSettings } = useServices().permissions;
  const { nfcState } = useDeviceState();
  const readMethod = useReadMethod();
  const isLocked = useIsLocked();
  const openScanner = (): void => navigation.navigate('BlockScanner');

  if (readMethod === 'nfc') {
    return <Button label="Use the QR instead" icon="scan" variant="text" onPress={openScanner} />;
  }
  return (
    <Column gap="xs" style={styles.actions}>
      <Button
        label="Scan QR"
        icon="scan"
        variant={isLocked ? 'outline' : 'filled'}
        isCompact={isLocked}
        onPress={openScanner}
      />
      {nfcState === 'disabled' && !isLocked && (
        <Button label="Turn on NFC" variant="text" onPress={() => openSettings('nfc')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm },
});
