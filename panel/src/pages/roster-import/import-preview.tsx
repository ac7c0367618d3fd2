import { previewRosterImport } from '@hushblock/api-client';
import { Button } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Danger } from 'iconsax-reactjs';
import { type ReactElement, useState } from 'react';

import { getErrorMessage, isRetryableError } from '../../api/errors';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { formatCount } from '../../utils/text';
import { useRosterTerms } from '../rosters/rosters-guard';
import { ColumnMappingFields, type ImportOptions } from './column-mapping-fields';
import { ImportRowsCard } from './import-rows-card';
import { ImportSummaryCard } from './import-summary-card';

interface ImportPreviewProps {
  file: File;
  onDiscard: () => void;
}

export function ImportPreview({ file, onDiscard }: ImportPreviewProps): ReactElement {
  const terms = useRosterTerms();
  const [options, setOptions] = useState<ImportOptions>({});
  const body = { file, ...options };
  const previewQuery = useQuery({
    queryKey: ['previewRosterImport', file.name, file.lastModified, options],
    queryFn: async ({ signal }) => (await previewRosterImport({ body, signal })).data,
    placeholderData: keepPreviousData,
    // Each fetch uploads the file, so only a change of options causes one.
    staleTime: 'static',
    gcTime: 0,
  });

  if (previewQuery.isError && !isRetryableError(previewQuery.error)) {
    return (
      <SectionCard>
        <EmptyState
          icon={Danger}
          title="This file can't be imported"
          description={getErrorMessage(previewQuery.error)}
        >
          <Button onClick={onDiscard}>Start again</Button>
        </EmptyState>
      </SectionCard>
    );
  }

  return (
    <QueryState query={previewQuery}>
      {(preview) => (
        <>
          <SectionCard
            title="Columns"
            description={`${file.name} has ${formatCount(preview.rowCount, 'row')}.`}
          >
            <ColumnMappingFields
              preview={preview}
              options={{ ...preview.mapping, ...options }}
              onChange={setOptions}
            />
            {!preview.summary && (
              <Notice tone="warning">
                Choose the email and {terms.singular} columns to see the preview.
              </Notice>
            )}
          </SectionCard>
          {preview.summary && (
            <>
              <ImportSummaryCard
                summary={preview.summary}
                body={body}
                isOutdated={previewQuery.isPlaceholderData}
              />
              <ImportRowsCard
                title="Rows that will be skipped"
                rows={preview.problemRows}
                totalCount={preview.summary.problemCount}
              />
              <ImportRowsCard
                title="Rows that are fine"
                rows={preview.sampleRows}
                totalCount={preview.rowCount - preview.summary.problemCount}
              />
            </>
          )}
        </>
      )}
    </QueryState>
  );
}
