import { createOrganisationMutation } from '@hushblock/api-client/react-query';
import { Button, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { getFieldErrors } from '../../api/errors';
import { OrganisationFields } from '../../components/organisation-form/organisation-fields';
import { useOrganisationForm } from '../../components/organisation-form/use-organisation-form';
import { SignOutButton } from '../../components/sign-out-button';
import { StandaloneLayout } from '../../shell/standalone-layout';

export function CreateOrganisationPage(): ReactElement {
  const navigate = useNavigate();
  const form = useOrganisationForm({
    name: '',
    type: 'school',
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const creation = useMutation({
    ...createOrganisationMutation(),
    onSuccess: () => navigate('/dashboard', { replace: true }),
    onError: (error) => form.setErrors(getFieldErrors(error)),
  });

  return (
    <StandaloneLayout>
      <form onSubmit={form.onSubmit((body) => creation.mutate({ body }))}>
        <Stack gap="lg">
          <Stack gap={6}>
            <Title>Set up your organisation</Title>
            <Text c="dimmed">You&apos;ll be its administrator, and can change all this later.</Text>
          </Stack>
          <OrganisationFields form={form} error={creation.error} />
          <Stack gap="xs">
            <Button type="submit" h={56} fz="md" loading={creation.isPending}>
              Create organisation
            </Button>
            <SignOutButton variant="subtle" />
          </Stack>
        </Stack>
      </form>
    </StandaloneLayout>
  );
}
