import { Button, FileButton } from '@mantine/core';
import { DocumentUpload } from 'iconsax-reactjs';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { Page } from '../../components/page';
import { SectionCard } from '../../components/section-card';
import { useRosterTerms } from '../rosters/rosters-guard';
import { ImportPreview } from './import-preview';

const MAX_FILE_MEGABYTES = 5;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export function ImportPage(): ReactElement {
  const terms = useRosterTerms();
  const [file, setFile] = useState<File | null>(null);
  const isAccepted = file !== null && file.size <= MAX_FILE_BYTES;

  return (
    <Page
      title={`Import ${terms.plural}`}
      description="You see a preview first. An import only adds, and never removes anyone."
      backLink={{ to: '/rosters', label: `Back to ${terms.plural}` }}
      actions={
        isAccepted && (
          <Button variant="outline" onClick={() => setFile(null)}>
            Use another file
          </Button>
        )
      }
    >
      {isAccepted ? (
        <ImportPreview file={file} onDiscard={() => setFile(null)} />
      ) : (
        <SectionCard>
          {file && (
            <Notice tone="error">
              {file.name} is larger than {MAX_FILE_MEGABYTES} MB. Split it and import each part.
            </Notice>
          )}
          <EmptyState
            icon={DocumentUpload}
            title="Choose a CSV file"
            description={`Save your spreadsheet as CSV, with a column for email, one for ${terms.singular} and, if you like, one for name.`}
          >
            <FileButton
              accept=".csv,.tsv,.txt"
              inputProps={{ 'aria-label': 'CSV file' }}
              onChange={setFile}
            >
              {(buttonProps) => <Button {...buttonProps}>Choose file</Button>}
            </FileButton>
          </EmptyState>
        </SectionCard>
      )}
    </Page>
  );
}
