import type {
  CodePage,
  ColumnMapping,
  RosterImportForm,
  RosterImportPreview,
} from '@hushblock/api-client';
import { Select, SimpleGrid } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import type { ReactElement } from 'react';

import { useRosterTerms } from '../rosters/rosters-guard';

export type ImportOptions = Omit<RosterImportForm, 'file'>;

const NO_COLUMN_OPTION = { value: -1, label: 'Not in the file' };

const CODE_PAGE_OPTIONS: { value: CodePage; label: string }[] = [
  { value: 'cp1252', label: 'Western European' },
  { value: 'mac_roman', label: 'Western European (Mac)' },
  { value: 'cp1250', label: 'Central European' },
  { value: 'cp1257', label: 'Baltic' },
  { value: 'cp1251', label: 'Cyrillic' },
  { value: 'cp1253', label: 'Greek' },
  { value: 'cp1254', label: 'Turkish' },
  { value: 'cp1255', label: 'Hebrew' },
  { value: 'cp1256', label: 'Arabic' },
];

interface ColumnMappingFieldsProps {
  preview: RosterImportPreview;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ColumnMappingFields({
  preview,
  options,
  onChange,
}: ColumnMappingFieldsProps): ReactElement {
  const terms = useRosterTerms();
  const columnOptions = preview.columns.map((header, index) => ({
    value: index,
    label: header || `Column ${index + 1}`,
  }));
  const fields: { key: keyof ColumnMapping; label: string; isOptional?: boolean }[] = [
    { key: 'emailColumn', label: 'Email' },
    { key: 'rosterColumn', label: upperFirst(terms.singular) },
    { key: 'nameColumn', label: 'Name or first name', isOptional: true },
    { key: 'lastNameColumn', label: 'Last name', isOptional: true },
  ];

  return (
    <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
      {fields.map(({ key, label, isOptional }) => (
        <Select
          key={key}
          label={label}
          placeholder={isOptional ? NO_COLUMN_OPTION.label : 'Choose a column'}
          data={isOptional ? [NO_COLUMN_OPTION, ...columnOptions] : columnOptions}
          value={options[key] ?? null}
          onChange={(index) =>
            onChange({ ...options, [key]: index === NO_COLUMN_OPTION.value ? null : index })
          }
        />
      ))}
      {preview.codePage && (
        <Select
          label="File's alphabet"
          description="Change this if accents look wrong."
          data={CODE_PAGE_OPTIONS}
          value={options.codePage ?? preview.codePage}
          onChange={(codePage) => onChange({ ...options, codePage: codePage ?? undefined })}
        />
      )}
    </SimpleGrid>
  );
}
