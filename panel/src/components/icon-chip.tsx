import { ThemeIcon } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import type { Tone } from '../theme/palette';

interface IconChipProps {
  icon: Icon;
  tone?: Tone;
}

export function IconChip({ icon: ChipIcon, tone = 'primary' }: IconChipProps): ReactElement {
  return (
    <ThemeIcon variant="light" color={tone} size={42} radius={12} aria-hidden>
      <ChipIcon size={22} variant="Bold" />
    </ThemeIcon>
  );
}
