import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FailureBanner } from '../../components/common/failure-banner';
import { Screen, ScreenBody, ScreenSection } from '../../components/common/screen';
import { Cube } from '../../components/illustrations/cube';
import { TapIllustration } from '../../components/illustrations/tap-illustration';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Entrance } from '../../components/ui/entrance';
import { Text } from '../../components/ui/text';
import { lockedGradient, radii, spacing } from '../../config/theme';
import { useAccountState } from '../../hooks/use-account';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';

export function WelcomeScreen(): ReactElement {
  const { isSignInExpired } = useAccountState();
  const signIn = useAsyncAction(useServices().auth.signIn);
  const isCancelled = signIn.result === 'cancelled';

  return (
    <Screen>
      <ScreenBody>
        <Entrance style={styles.logo}>
          <Cube size={32} />
          <Text variant="title">Hushblock</Text>
        </Entrance>
        <Entrance index={1} aria-hidden style={styles.hero}>
          <LinearGradient colors={lockedGradient} style={StyleSheet.absoluteFill} />
          <TapIllustration />
        </Entrance>
        <Entrance index={2} style={styles.introduction}>
          <Text role="heading" variant="figure" align="center">
            {'Tap the block.\nBe here.'}
          </Text>
          <Text color="textMuted" align="center">
            One tap on your group&apos;s block locks distracting apps. Calls and SMS still work.
          </Text>
        </Entrance>
      </ScreenBody>
      <Entrance index={3}>
        <ScreenSection>
          <FailureBanner reason={signIn.failureReason} />
          {isCancelled && <Banner icon="error" tone="neutral" title="Sign-in was cancelled." />}
          {isSignInExpired && !isCancelled && !signIn.failureReason && (
            <Banner
              icon="clock"
              title="Your sign-in has expired"
              detail="Sign in again. Your locks are kept."
            />
          )}
          <Button label="Sign in" isLoading={signIn.isPending} onPress={signIn.runAction} />
          <Text variant="small" color="textMuted" align="center">
            You need a block from your school, company or family.
          </Text>
        </ScreenSection>
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hero: { flexGrow: 1, minHeight: 130, overflow: 'hidden', borderRadius: radii.sheet },
  introduction: { gap: spacing.sm, paddingTop: spacing.md },
});
