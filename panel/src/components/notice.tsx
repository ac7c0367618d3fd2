import { Alert } from '@mantine/core';
import { Danger, LampOn } from 'iconsax-reactjs';
import type { ReactElement, ReactNode } from 'react';

interface NoticeProps {
  tone: 'primary' | 'warning' | 'error';
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactElement {
  const isInformation = tone === 'primary';
  const NoticeIcon = isInformation ? LampOn : Danger;
  return (
    <Alert
      color={tone}
      role={isInformation ? 'note' : 'alert'}
      icon={<NoticeIcon variant="Bold" aria-hidden />}
    >
      {children}
    </Alert>
  );
}
