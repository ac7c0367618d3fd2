import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { failureMessages } from '../../config/failure-messages';
import { useTheme } from '../../hooks/use-theme';
import type { FailureReason } from '../../services/api/request-error';
import { Button } from '../ui/button';
import { StatusView } from './status-view';

interface LoadingViewProps {
  /** What is being loaded, such as "your blocks". */
  subject: string;
  failureReason?: FailureReason;
  onRetry: () => void;
}

/** A spinner or, once `failureReason` is set, the cause and a retry button. */
export function LoadingView({ subject, failureReason, onRetry }: LoadingViewProps): ReactElement {
  const { colors } = useTheme();
  if (!failureReason) {
    return (
      // On Android, ActivityIndicator ignores aria-* props.
      <View accessible role="progressbar" aria-label={`Loading ${subject}`} style={styles.spinner}>
        <ActivityIndicator size="large" color={colors.primary} />
      </View>
    );
  }
  return (
    <StatusView
      icon={failureReason === 'network' ? 'offline' : 'warning'}
      title={`Couldn't load ${subject}`}
      description={failureMessages[failureReason]}
    >
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1, justifyContent: 'center' },
});
