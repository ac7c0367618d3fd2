import { type MemberPage, type RosterPublic, setRosterStaff } from '@hushblock/api-client';
import { listMembersOptions } from '@hushblock/api-client/react-query';
import { useForm } from '@mantine/form';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CheckboxList } from '../../components/checkbox-list';
import { DialogForm } from '../../components/dialogs/dialog-form';
import { QueryState } from '../../components/query-state';
import { SearchInput } from '../../components/search-input';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';

const MAX_OPTION_COUNT = 200;

export function RosterStaffForm({ roster }: { roster: RosterPublic }): ReactElement {
  const assignedIds = roster.staff.map(({ memberId }) => memberId);
  const form = useForm({ initialValues: { memberIds: assignedIds } });
  const search = useDebouncedSearch();
  const staffQuery = useQuery({
    ...listMembersOptions({
      query: { role: 'staff', search: search.debouncedText, pageSize: MAX_OPTION_COUNT },
    }),
    placeholderData: keepPreviousData,
  });

  function renderOptions({ items }: MemberPage): ReactElement {
    const unassignedStaff = items.filter(({ id }) => !assignedIds.includes(id));
    return (
      <CheckboxList
        label="Staff"
        description="Someone missing? Give them the Staff role on the Members page first."
        options={[
          ...roster.staff.map(({ memberId, displayName }) => ({
            value: memberId,
            label: displayName,
          })),
          ...unassignedStaff.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
        {...form.getInputProps('memberIds')}
      />
    );
  }

  return (
    <DialogForm
      form={form}
      submitLabel="Save"
      successMessage="Staff saved"
      onSubmit={(body) => setRosterStaff({ path: { roster_id: roster.id }, body })}
    >
      <SearchInput label="Search staff" search={search} />
      <QueryState query={staffQuery}>{renderOptions}</QueryState>
    </DialogForm>
  );
}
