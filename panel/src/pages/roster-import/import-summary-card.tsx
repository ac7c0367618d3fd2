import type { RosterImportForm, RosterImportSummary } from '@hushblock/api-client';
import { importRostersMutation } from '@hushblock/api-client/react-query';
import { Button, SimpleGrid, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { FormError } from '../../components/form-error';
import { SectionCard } from '../../components/section-card';
import { showSuccess } from '../../utils/notifications';
import { formatCount, formatNumber } from '../../utils/text';
import { useRosterTerms } from '../rosters/rosters-guard';

interface ImportSummaryCardProps {
  summary: RosterImportSummary;
  body: RosterImportForm;
  /** Whether `summary` still describes an earlier `body`. */
  isOutdated: boolean;
}

export function ImportSummaryCard({
  summary,
  body,
  isOutdated,
}: ImportSummaryCardProps): ReactElement {
  const terms = useRosterTerms();
  const navigate = useNavigate();
  const rosterImport = useMutation({
    ...importRostersMutation(),
    onSuccess: async ({ newEntryCount }) => {
      showSuccess(`${formatCount(newEntryCount, 'row')} imported`);
      await navigate('/rosters');
    },
  });
  const hasChanges = summary.newEntryCount > 0;
  const counts = [
    { label: 'Rows to add', count: summary.newEntryCount },
    { label: `New ${terms.plural}`, count: summary.newRosterCount },
    { label: 'Already there', count: summary.unchangedCount },
    { label: 'Skipped', count: summary.problemCount },
  ];

  return (
    <SectionCard
      title="What will change"
      action={
        <Button
          disabled={!hasChanges}
          loading={isOutdated || rosterImport.isPending}
          onClick={() => rosterImport.mutate({ body })}
        >
          {hasChanges ? `Import ${formatCount(summary.newEntryCount, 'row')}` : 'Nothing to import'}
        </Button>
      }
    >
      <FormError error={rosterImport.error} />
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        {counts.map(({ label, count }) => (
          <div key={label} role="group" aria-label={label}>
            <Text fz={33} fw={700} lh={1.2}>
              {formatNumber(count)}
            </Text>
            <Text c="dimmed" size="sm">
              {label}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </SectionCard>
  );
}
