import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, ScreenBody } from '../../components/common/screen';
import { SectionTitle } from '../../components/common/section-title';
import { TabHeader } from '../../components/common/tab-header';
import { Text } from '../../components/ui/text';
import { useMembership } from '../../hooks/use-account';
import { useAppDependencies } from '../../hooks/use-app-dependencies';
import { AccountCard } from './account-card';
import { AccountRows } from './account-rows';
import { GroupSection } from './group-section';
import { PhoneSection } from './phone-section';
import { SettingsRow } from './settings-row';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useAppDependencies().config;
  const membership = useMembership();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <AccountCard />
        {membership && <GroupSection membership={membership} />}
        <PhoneSection />
        <View>
          <SectionTitle>Privacy and account</SectionTitle>
          {membership && (
            <SettingsRow
              icon="eye"
              label="What your group sees"
              onPress={() => navigation.navigate('Privacy')}
            />
          )}
          <AccountRows />
        </View>
        <Text variant="small" color="textMuted" align="center">
          Hushblock {appVersion}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
