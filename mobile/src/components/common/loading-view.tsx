import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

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
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={`Loading ${subject}`}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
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
  spinner: { flex: 1 },
});
