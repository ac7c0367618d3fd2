import type { ReactNode } from 'react';

import { Screen } from '../../components/common/screen';
import { StatusView } from '../../components/common/status-view';
import { Button } from '../../components/ui/button';
import { useServices } from '../../hooks/use-app-dependencies';
import { useLaunchStatus } from '../../hooks/use-launch-status';

/** Renders `children` once the stored state is read, so the first screen is the right one. */
export function LaunchGuard({ children }: { children: ReactNode }): ReactNode {
  const { app } = useServices();
  const status = useLaunchStatus();

  if (status === 'loading') return null;
  if (status === 'ready') return children;
  return (
    <Screen>
      {status === 'updateRequired' ? (
        <StatusView
          icon="download"
          title="Update Hushblock"
          description="Your data was saved by a newer version. Install the latest one to open it."
        />
      ) : (
        <StatusView
          icon="warning"
          title="Couldn't open your data"
          description="Nothing is lost, and a running lock still ends on time."
        >
          <Button label="Try again" onPress={app.startApp} />
        </StatusView>
      )}
    </Screen>
  );
}
