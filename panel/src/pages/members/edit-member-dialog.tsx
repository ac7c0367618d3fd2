import { type MemberPublic, updateMember } from '@hushblock/api-client';
import { Input, Radio, SegmentedControl, Stack, Switch } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { Notice } from '../../components/notice';
import { useMembership } from '../../hooks/use-membership';
import { ORGANISATION_TYPES } from '../../utils/organisation-types';
import { ROLE_LABELS } from '../../utils/roles';

const EXEMPT_PACKAGE_LIMIT_OPTIONS = [{ value: 0, label: 'None' }, 1, 2, 3];

function EditMemberForm({ member }: { member: MemberPublic }): ReactElement {
  const { memberId, organisation } = useMembership();
  const { rosterTerms } = ORGANISATION_TYPES[organisation.type];
  const { role, exemptPackageLimit, noSupportedPhone } = member;
  const form = useForm({ initialValues: { role, exemptPackageLimit, noSupportedPhone } });

  return (
    <DialogForm
      form={form}
      submitLabel="Save"
      successMessage={`${member.displayName} updated`}
      onSubmit={(body) => updateMember({ path: { member_id: member.id }, body })}
    >
      <Radio.Group label="Role" {...form.getInputProps('role')}>
        <Stack gap="sm">
          <Radio value="member" label={ROLE_LABELS.member} description="Uses the app only." />
          {rosterTerms && (
            <Radio
              value="staff"
              label={ROLE_LABELS.staff}
              description={`Also sees and releases the locks of their own ${rosterTerms.plural}.`}
            />
          )}
          <Radio
            value="admin"
            label={ROLE_LABELS.admin}
            description="Can do everything in this panel."
          />
        </Stack>
      </Radio.Group>
      {member.id === memberId && form.values.role !== 'admin' && (
        <Notice tone="warning">This is you. Only another administrator can change it back.</Notice>
      )}
      <Input.Wrapper
        label="Essential apps"
        labelElement="div"
        description="Apps that stay usable during a lock, for medical or accessibility needs. They choose on their phone, and you never see which."
      >
        <SegmentedControl
          aria-label="Essential apps"
          fullWidth
          data={EXEMPT_PACKAGE_LIMIT_OPTIONS}
          {...form.getInputProps('exemptPackageLimit')}
        />
      </Input.Wrapper>
      {form.values.exemptPackageLimit < exemptPackageLimit && (
        <Notice tone="warning">
          The lower limit applies from their next lock. The app asks them to choose again.
        </Notice>
      )}
      <Switch
        label="No supported phone"
        description="Leaves them out of the count on Live locks."
        {...form.getInputProps('noSupportedPhone', { type: 'checkbox' })}
      />
    </DialogForm>
  );
}

export function openEditMemberDialog(member: MemberPublic): void {
  openDialog(member.displayName, <EditMemberForm member={member} />);
}
