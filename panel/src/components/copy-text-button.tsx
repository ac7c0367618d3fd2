import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Copy, CopySuccess } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

interface CopyTextButtonProps {
  label: string;
  text: string;
}

export function CopyTextButton({ label, text }: CopyTextButtonProps): ReactElement {
  const clipboard = useClipboard();
  const ButtonIcon = clipboard.copied ? CopySuccess : Copy;
  const idleLabel = clipboard.error ? "Couldn't copy" : label;
  return (
    <Button
      variant="outline"
      aria-live="polite"
      leftSection={<ButtonIcon size={18} aria-hidden />}
      onClick={() => clipboard.copy(text)}
    >
      {clipboard.copied ? 'Copied' : idleLabel}
    </Button>
  );
}
