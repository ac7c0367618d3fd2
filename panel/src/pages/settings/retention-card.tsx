import { updateOrganisation } from '@hushblock/api-client';
import { Button, NumberInput, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { Notice } from '../../components/notice';
import { SectionCard } from '../../components/section-card';
import { useMembership } from '../../hooks/use-membership';
import { formatCount } from '../../utils/text';

function RetentionForm({ currentMonths }: { currentMonths: number }): ReactElement {
  const form = useForm<{ retentionMonths: number | string }>({
    initialValues: { retentionMonths: currentMonths },
  });
  const retentionMonths = Number(form.values.retentionMonths);
  const isShorter = retentionMonths > 0 && retentionMonths < currentMonths;

  return (
    <DialogForm
      form={form}
      submitLabel={isShorter ? 'Save and delete older locks' : 'Save'}
      tone={isShorter ? 'error' : 'primary'}
      successMessage="Settings saved"
      onSubmit={() => updateOrganisation({ body: { retentionMonths } })}
    >
      <NumberInput
        label="Months to keep locks"
        description="From 1 to 120. The default is 13."
        inputMode="numeric"
        allowDecimal={false}
        allowNegative={false}
        hideControls
        data-autofocus
        {...form.getInputProps('retentionMonths')}
      />
      {isShorter && (
        <Notice tone="warning">
          Locks older than {formatCount(retentionMonths, 'month')} will be deleted for good. Export
          them from the Dashboard first if you need them.
        </Notice>
      )}
    </DialogForm>
  );
}

export function RetentionCard(): ReactElement {
  const { retentionMonths } = useMembership().organisation;

  return (
    <SectionCard
      title="Lock history"
      description="Older locks are deleted automatically."
      flex={1}
      action={
        <Button
          variant="outline"
          onClick={() =>
            openDialog('How long to keep locks', <RetentionForm currentMonths={retentionMonths} />)
          }
        >
          Change
        </Button>
      }
    >
      <Text fz="xl" fw={700} c="primary" mt="auto">
        Kept for {formatCount(retentionMonths, 'month')}
      </Text>
    </SectionCard>
  );
}
