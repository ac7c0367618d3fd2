import { NumberInput, type NumberInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

/** NumberInput holds an empty string while it is blank. */
export function parseDefaultLockMinutes(value: number | string): number | null {
  return value === '' ? null : Number(value);
}

export function DefaultDurationInput(props: NumberInputProps): ReactElement {
  return (
    <NumberInput
      label="Lock length in minutes (optional)"
      description="From 5 to 720, for taps outside a schedule. Left blank, such a lock lasts until the next tap, or 12 hours."
      placeholder="Until the next tap"
      inputMode="numeric"
      allowDecimal={false}
      allowNegative={false}
      hideControls
      {...props}
    />
  );
}
