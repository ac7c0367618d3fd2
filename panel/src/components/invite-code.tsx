import { Text, type TextProps } from '@mantine/core';
import type { ReactElement } from 'react';

const GROUP_LENGTH = 4;

interface InviteCodeProps extends TextProps {
  code: string;
}

/** The two groups are separated by a margin, so a copied selection has no space in it. */
export function InviteCode({ code, ...textProps }: InviteCodeProps): ReactElement {
  return (
    <Text fw={700} lh={1.1} lts="0.08em" translate="no" {...textProps}>
      {code.slice(0, GROUP_LENGTH)}
      <Text span inherit ml="0.35em">
        {code.slice(GROUP_LENGTH)}
      </Text>
    </Text>
  );
}
