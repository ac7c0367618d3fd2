import { updateOrganisationMutation } from '@hushblock/api-client/react-query';
import { Button, Group, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getFieldErrors } from '../../api/errors';
import { Notice } from '../../components/notice';
import { OrganisationFields } from '../../components/organisation-form/organisation-fields';
import { useOrganisationForm } from '../../components/organisation-form/use-organisation-form';
import { SectionCard } from '../../components/section-card';
import { useMembership } from '../../hooks/use-membership';
import { showSuccess } from '../../utils/notifications';
import { ORGANISATION_TYPES } from '../../utils/organisation-types';

export function OrganisationCard(): ReactElement {
  const { organisation } = useMembership();
  const { rosterTerms } = ORGANISATION_TYPES[organisation.type];
  const form = useOrganisationForm(organisation);
  const update = useMutation({
    ...updateOrganisationMutation(),
    onSuccess: () => showSuccess('Settings saved'),
    onError: (error) => form.setErrors(getFieldErrors(error)),
  });

  return (
    <SectionCard title="Organisation">
      <form onSubmit={form.onSubmit((body) => update.mutate({ body }))}>
        <Stack>
          <OrganisationFields form={form} error={update.error} />
          {form.values.timezone !== organisation.timezone && (
            <Notice tone="primary">
              Schedules keep their clock times: 9:00 stays 9:00 in the new timezone.
            </Notice>
          )}
          {rosterTerms && form.values.type === 'family' && (
            <Notice tone="primary">
              A family has no {rosterTerms.plural}. Yours are hidden, not deleted.
            </Notice>
          )}
          <Group justify="flex-end">
            <Button type="submit" loading={update.isPending}>
              Save changes
            </Button>
          </Group>
        </Stack>
      </form>
    </SectionCard>
  );
}
