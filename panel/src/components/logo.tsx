import { Group, Image, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import logoOnDarkUrl from '../assets/logo-on-dark.svg';
import logoUrl from '../assets/logo.svg';

export function Logo(): ReactElement {
  return (
    <Group gap={10} wrap="nowrap">
      <Image src={logoUrl} alt="" w={30} h={30} darkHidden />
      <Image src={logoOnDarkUrl} alt="" w={30} h={30} lightHidden />
      <Text span fz="lg" fw={700}>
        Hushblock
      </Text>
    </Group>
  );
}
