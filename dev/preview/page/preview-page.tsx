import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { fontSources } from '../../../mobile/src/config/fonts';
import { darkTheme, lightTheme } from '../../../mobile/src/config/theme';
import { ThemeContext } from '../../../mobile/src/providers/theme-context';
import { ControlPanel } from '../controls/control-panel';
import { SystemUi } from '../system-ui/system-ui';
import { setDrawerOpen, usePageStore } from './page-store';
import { PhoneContext, usePublishedPhone } from './phone-context';
import styles from './preview-page.module.css';
import { buildThemeVariables } from './theme-variables';

const queryClient = new QueryClient();

export function PreviewPage(): ReactElement {
  useFonts(fontSources);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const phone = usePublishedPhone();
  const { isDrawerOpen, hint } = usePageStore();

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={theme}>
        <PhoneContext value={phone}>
          <div className={styles.page} style={buildThemeVariables(theme)}>
            <main className={styles.phone} aria-label="Phone">
              <iframe title="Hushblock" src={location.href} />
              {phone ? <SystemUi /> : <p className={styles.bootScreen}>Starting the phone…</p>}
              <button
                className={styles.drawerHandle}
                aria-controls="controls"
                aria-expanded={isDrawerOpen}
                onClick={() => setDrawerOpen(!isDrawerOpen)}
              >
                <span>{isDrawerOpen ? 'Back to the phone' : 'Guide and controls'}</span>
              </button>
              <p role="status" className={styles.hint}>
                {hint}
              </p>
            </main>
            <aside
              id="controls"
              aria-label="Controls"
              className={styles.controls}
              data-open={isDrawerOpen}
            >
              {phone && <ControlPanel />}
            </aside>
          </div>
        </PhoneContext>
      </ThemeContext>
    </QueryClientProvider>
  );
}
