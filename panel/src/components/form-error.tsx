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
  const fieldErrors = getFieldErrors(error);
  if (!error || inlineFields.some((field) => field in fieldErrors)) return null;
  return <Notice tone="error">{getErrorMessage(error)}</Notice>;
}
