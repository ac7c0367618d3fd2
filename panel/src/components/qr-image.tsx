import { QRCode } from '@mantine/core';
import type { ReactElement } from 'react';

interface QrImageProps {
  label: string;
  text: string;
  size: number | string;
}

/** Dark on white in both colour schemes, because many scanners cannot read an inverted code. */
export function QrImage({ label, text, size }: QrImageProps): ReactElement {
  return <QRCode aria-label={label} value={text} size={size} bg="white" bdrs="md" flex="none" />;
}
