import { Button } from '@mantine/core';
import { CloudCross } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../api/errors';
import { EmptyState } from '../components/empty-state';
import { StandaloneLayout } from './standalone-layout';

/** Offers a full reload, which also replaces route chunks that a deployment has removed. */
export function FailureScreen({ error }: { error?: unknown }): ReactElement {
  return (
    <StandaloneLayout>
      <EmptyState
        icon={CloudCross}
        title="The panel didn't load"
        titleOrder={1}
        description={getErrorMessage(error)}
      >
        <Button onClick={() => window.location.reload()}>Try again</Button>
      </EmptyState>
    </StandaloneLayout>
  );
}
