import { Button } from '@mantine/core';
import { BoxSearch } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmptyState } from '../../components/empty-state';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyState
      icon={BoxSearch}
      title="Page not found"
      titleOrder={1}
      description="This link is mistyped or out of date."
    >
      <Button component={Link} to="/" variant="outline">
        Back to the panel
      </Button>
    </EmptyState>
  );
}
