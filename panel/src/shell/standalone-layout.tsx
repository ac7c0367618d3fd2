import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import { Logo } from '../components/logo';
import { SectionCard } from '../components/section-card';

/** Layout for pages shown without navigation. */
export function StandaloneLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack component="main" align="center" justify="center" gap="lg" mih="100dvh" p="md">
      <Logo />
      <SectionCard w="100%" maw={540} radius="xl" p={{ base: 'lg', sm: 'xl' }}>
        {children}
      </SectionCard>
    </Stack>
  );
}
