import { Loader, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

import { Logo } from '../components/logo';

export function LaunchScreen(): ReactElement {
  return (
    <Stack
      role="status"
      aria-label="Loading"
      aria-busy
      align="center"
      justify="center"
      mih="100dvh"
    >
      <Logo />
      <Loader type="dots" />
    </Stack>
  );
}
