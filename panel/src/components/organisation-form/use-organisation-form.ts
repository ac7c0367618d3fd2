import type { OrganisationCreate } from '@hushblock/api-client';
import { isNotEmpty, useForm, type UseFormReturnType } from '@mantine/form';

export type OrganisationForm = UseFormReturnType<OrganisationCreate>;

export function useOrganisationForm({
  name,
  type,
  timezone,
}: OrganisationCreate): OrganisationForm {
  return useForm<OrganisationCreate>({
    initialValues: { name, type, timezone },
    validate: { name: isNotEmpty('Enter a name.') },
  });
}
