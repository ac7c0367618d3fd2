import { Checkbox, type CheckboxGroupProps, Group } from '@mantine/core';
import type { ReactElement } from 'react';

import classes from './weekday-picker.module.css';
import { WEEKDAYS } from './weekdays';

interface WeekdayPickerProps extends Pick<CheckboxGroupProps, 'error'> {
  value?: number[];
  onChange: (weekdayNumbers: number[]) => void;
}

export function WeekdayPicker({ value = [], error, onChange }: WeekdayPickerProps): ReactElement {
  return (
    <Checkbox.Group
      label="Days"
      error={error}
      value={value.map(String)}
      onChange={(values) => onChange(values.map(Number))}
    >
      <Group gap={6} justify="space-between" wrap="nowrap">
        {WEEKDAYS.map(({ number, name, shortName }) => (
          <Checkbox.Card
            key={number}
            value={String(number)}
            aria-label={name}
            className={classes.day}
          >
            {shortName}
          </Checkbox.Card>
        ))}
      </Group>
    </Checkbox.Group>
  );
}
