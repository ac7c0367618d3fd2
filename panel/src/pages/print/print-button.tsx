import { Button } from '@mantine/core';
import { Printer } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

export function PrintButton(): ReactElement {
  return (
    <Button leftSection={<Printer size={18} aria-hidden />} onClick={() => window.print()}>
      Print
    </Button>
  );
}
