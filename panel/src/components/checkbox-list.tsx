import { Checkbox, type CheckboxGroupProps } from '@mantine/core';
import type { ReactElement } from 'react';

import classes from './checkbox-list.module.css';

interface CheckboxListProps extends Omit<CheckboxGroupProps, 'children'> {
  options: { value: string; label: string; description?: string }[];
}

export function CheckboxList({ options, ...groupProps }: CheckboxListProps): ReactElement {
  return (
    <Checkbox.Group {...groupProps}>
      <div className={classes.list}>
        {options.map(({ value, label, description }) => (
          <label key={value} className={classes.option}>
            <Checkbox value={value} />
            <span className={classes.label}>{label}</span>
            <span className={classes.description}>{description}</span>
          </label>
        ))}
      </div>
    </Checkbox.Group>
  );
}
