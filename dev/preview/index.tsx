import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';

// The page loads itself again in an iframe to run the app, so that the app's window dimensions and
// modals have the phone's size, and a reboot discards all of its JavaScript state.
const Root = lazy(async () =>
  window.parent === window
    ? { default: (await import('./page/preview-page')).PreviewPage }
    : { default: (await import('./phone/phone-root')).PhoneRoot },
);

registerRootComponent(Root);
