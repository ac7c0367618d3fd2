import { signOutOfPanelMutation } from '@hushblock/api-client/react-query';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { LogoutCurve } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { showError } from '../utils/notifications';

interface SignOutButtonProps {
  variant?: 'outline' | 'subtle';
}

export function SignOutButton({ variant = 'outline' }: SignOutButtonProps): ReactElement {
  // The refetch that follows every mutation gets a 401, which opens the sign-in page.
  const signOut = useMutation({
    ...signOutOfPanelMutation(),
    onError: (error) => showError("You're still signed in", error),
  });

  return (
    <Button
      variant={variant}
      leftSection={<LogoutCurve size={18} aria-hidden />}
      loading={signOut.isPending}
      onClick={() => signOut.mutate({})}
    >
      Sign out
    </Button>
  );
}
