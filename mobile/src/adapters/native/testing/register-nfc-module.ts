import { NativeModules } from 'react-native';

// react-native-nfc-manager refuses to load without its native module, even for its NDEF codec.
NativeModules.NfcManager = { addListener: jest.fn(), removeListeners: jest.fn() };
