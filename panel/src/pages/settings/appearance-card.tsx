import { type MantineColorScheme, SegmentedControl, useMantineColorScheme } from '@mantine/core';
import type { ReactElement } from 'react';

import { SectionCard } from '../../components/section-card';

const COLOR_SCHEME_OPTIONS: { value: MantineColorScheme; label: string }[] = [
  { value: 'auto', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceCard(): ReactElement {
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <SectionCard title="Appearance">
      <SegmentedControl
        aria-label="Colour scheme"
        fullWidth
        data={COLOR_SCHEME_OPTIONS}
        value={colorScheme}
        onChange={setColorScheme}
      />
    </SectionCard>
  );
}
