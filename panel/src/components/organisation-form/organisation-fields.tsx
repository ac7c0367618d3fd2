import { Radio, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';

import { ORGANISATION_TYPES } from '../../utils/organisation-types';
import { formatTimezone } from '../../utils/time-formatter';
import { FormError } from '../form-error';
import classes from './organisation-fields.module.css';
import type { OrganisationForm } from './use-organisation-form';

/** Browsers list canonical zones only, so `selectedTimezone` may be an alias that they omit. */
function getTimezoneOptions(selectedTimezone: string): { value: string; label: string }[] {
  const timezones = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', selectedTimezone]);
  return [...timezones].map((timezone) => ({ value: timezone, label: formatTimezone(timezone) }));
}

interface OrganisationFieldsProps {
  form: OrganisationForm;
  error: unknown;
}

export function OrganisationFields({ form, error }: OrganisationFieldsProps): ReactElement {
  return (
    <Stack>
      <TextInput
        label="Name"
        description="Members see this when they join."
        placeholder={ORGANISATION_TYPES[form.values.type].exampleName}
        autoComplete="organization"
        {...form.getInputProps('name')}
      />
      <Radio.Group label="Type" {...form.getInputProps('type')}>
        <SimpleGrid cols={3} spacing="xs">
          {Object.entries(ORGANISATION_TYPES).map(([type, details]) => (
            <Radio.Card key={type} value={type} className={classes.typeCard}>
              <details.icon variant={type === form.values.type ? 'Bold' : 'Linear'} aria-hidden />
              {details.label}
            </Radio.Card>
          ))}
        </SimpleGrid>
      </Radio.Group>
      <Select
        label="Timezone"
        description="Schedules, reports and every time in this panel use it."
        searchable
        data={getTimezoneOptions(form.values.timezone)}
        {...form.getInputProps('timezone')}
        onFocus={(event) => event.currentTarget.select()}
      />
      <FormError error={error} inlineFields={Object.keys(form.values)} />
    </Stack>
  );
}
