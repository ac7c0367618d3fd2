import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../../components/common/section-title';
import { readMethodLabels } from '../../config/lock-labels';
import { useDeviceState, useIsProtectionOn, useReadMethod } from '../../hooks/use-device';
import { useEssentialAppAllowance } from '../../hooks/use-essential-app-allowance';
import { useIsLocked } from '../../hooks/use-lock';
import { ReadMethodSheet } from './read-method-sheet';
import { SettingsRow, type SettingsRowProps } from './settings-row';

type RowStatus = Pick<SettingsRowProps, 'value' | 'valueTone' | 'isDisabled'>;

export function PhoneSection(): ReactElement {
  const readMethod = useReadMethod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <SectionTitle>This phone</SectionTitle>
      <SettingsRow
        icon={readMethod === 'nfc' ? 'nfc' : 'scan'}
        label="Lock with"
        value={readMethodLabels[readMethod]}
        onPress={() => setIsSheetOpen(true)}
      />
      <PermissionsRow />
      <EssentialAppsRow />
      {isSheetOpen && <ReadMethodSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function PermissionsRow(): ReactElement {
  const navigation = useNavigation();
  const isProtectionOn = useIsProtectionOn();
  const { notificationPermission } = useDeviceState();

  function getStatus(): RowStatus {
    if (!isProtectionOn) return { value: 'Missing', valueTone: 'warning' };
    if (notificationPermission !== 'granted') return { value: 'Notifications off' };
    return { value: 'All granted', valueTone: 'success' };
  }

  return (
    <SettingsRow
      icon="shield"
      label="Permissions"
      {...getStatus()}
      onPress={() => navigation.navigate('Permissions')}
    />
  );
}

function EssentialAppsRow(): ReactElement | null {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const { limit, packageNames, mustChooseAgain } = useEssentialAppAllowance();
  if (limit === 0 && !mustChooseAgain) return null;

  function getStatus(): RowStatus {
    if (isLocked) return { value: 'Not while locked', isDisabled: true };
    if (mustChooseAgain) return { value: 'Choose again', valueTone: 'warning' };
    return { value: `${packageNames.length} of ${limit}` };
  }

  return (
    <SettingsRow
      icon="health"
      label="Essential apps"
      {...getStatus()}
      onPress={() => navigation.navigate('EssentialApps')}
    />
  );
}
