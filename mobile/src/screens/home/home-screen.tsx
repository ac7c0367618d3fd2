import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Screen, ScreenBody } from '../../components/common/screen';
import { durationsMs, lockedTheme } from '../../config/theme';
import { useBlockReader } from '../../hooks/use-block-reader';
import { useActiveLockSession, useEndNotice } from '../../hooks/use-lock';
import { useTheme } from '../../hooks/use-theme';
import { ThemeContext } from '../../providers/theme-context';
import { HomeBanner } from './home-banner';
import { HomeHeader } from './home-header';
import { LockBackdrop } from './lock-backdrop';
import { LockEndedSheet } from './lock-ended-sheet';
import { LockedView } from './locked-view';
import { showReadResult } from './show-read-result';
import { UnlockedView } from './unlocked-view';

// The content waits for the backdrop, since its colours are unreadable on the previous one.
const CONTENT_ENTRANCE = FadeIn.delay(durationsMs.lockTransition / 2);

export function HomeScreen(): ReactElement {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const lockSession = useActiveLockSession();
  const endNotice = useEndNotice();
  useBlockReader(showReadResult);

  return (
    <>
      <LockBackdrop />
      <Screen>
        {isFocused && lockSession && <StatusBar style="light" animated />}
        <ThemeContext value={lockSession ? lockedTheme : theme}>
          <Animated.View key={lockSession?.id} entering={CONTENT_ENTRANCE} style={styles.content}>
            <ScreenBody>
              <HomeHeader />
              <HomeBanner />
              {lockSession ? <LockedView lockSession={lockSession} /> : <UnlockedView />}
            </ScreenBody>
          </Animated.View>
        </ThemeContext>
        {isFocused && endNotice && <LockEndedSheet notice={endNotice} />}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
