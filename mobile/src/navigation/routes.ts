import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WritableBlock } from '../services/tag-writing-service';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Join: { scannedText: string } | undefined;
  InviteScanner: undefined;
  Setup: undefined;
  Account: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BlockScanner: undefined;
  Permissions: undefined;
  EssentialApps: undefined;
  Privacy: undefined;
  BlockList: undefined;
  TagWriting: { block: WritableBlock };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- useNavigation is typed by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
