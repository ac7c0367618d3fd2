import type { ReactElement } from 'react';

import { getErrorMessage, getFieldErrors } from '../api/errors';
import { Notice } from './notice';

interface FormErrorProps {
  error: unknown;
  /** Fields whose errors the form shows beside their inputs. */
  inlineFields?: string[];
}

/** Shows the part of a failed save that no input shows. */
export function FormError({ error, inlineFields = [] }: FormErrorProps): ReactElement | null {
  const refusedFields = Object.keys(getFieldErrors(error)).map((path) => path.split('.')[0]);
  if (!error || inlineFields.some((field) => refusedFields.includes(field))) return null;
  return <Notice tone="error">{getErrorMessage(error)}</Notice>;
}
