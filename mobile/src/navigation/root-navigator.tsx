import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useAppStage } from '../hooks/use-account';
import { useTheme } from '../hooks/use-theme';
import { BlockListScreen } from '../screens/block-setup/block-list-screen';
import { TagWritingScreen } from '../screens/block-setup/tag-writing-screen';
import { JoinScreen } from '../screens/entry/join-screen';
import { SetupScreen } from '../screens/entry/setup-screen';
import { WelcomeScreen } from '../screens/entry/welcome-screen';
import { PermissionsScreen } from '../screens/permissions/permissions-screen';
import { BlockScannerScreen, InviteScannerScreen } from '../screens/scanner/scanner-screens';
import { AccountScreen } from '../screens/settings/account-screen';
import { EssentialAppsScreen } from '../screens/essential-apps/essential-apps-screen';
import { PrivacyScreen } from '../screens/settings/privacy-screen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Registers only the current stage's screens, so a stage change also resets the back stack. */
export function RootNavigator(): ReactElement {
  const stage = useAppStage();
  const { background } = useTheme().colors;
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {stage === 'join' && (
          <Stack.Group>
            <Stack.Screen name="Join" component={JoinScreen} />
            <Stack.Screen name="InviteScanner" component={InviteScannerScreen} />
          </Stack.Group>
        )}
        {stage === 'permissions' && <Stack.Screen name="Setup" component={SetupScreen} />}
        {(stage === 'join' || stage === 'permissions') && (
          <Stack.Screen name="Account" component={AccountScreen} navigationKey={stage} />
        )}
        {stage === 'home' && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BlockScanner" component={BlockScannerScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="EssentialApps" component={EssentialAppsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="BlockList" component={BlockListScreen} />
            <Stack.Screen name="TagWriting" component={TagWritingScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
