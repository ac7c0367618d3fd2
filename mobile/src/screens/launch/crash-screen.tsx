import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Screen } from '../../components/common/screen';
import { StatusView } from '../../components/common/status-view';
import { Button } from '../../components/ui/button';
import { useIsLocked } from '../../hooks/use-lock';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const description = useIsLocked()
    ? 'Your lock is still on. Go back to see it, or to tap your block.'
    : 'This screen stopped working. Nothing is lost.';
  return (
    <Screen>
      <StatusView icon="warning" title="Something went wrong" description={description}>
        <Button label="Back to Hushblock" onPress={resetErrorBoundary} />
      </StatusView>
    </Screen>
  );
}
