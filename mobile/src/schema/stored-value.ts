import { mixed, number, object } from 'yup';

/** The envelope of every stored value. `formatVersion` says how to read `value`. */
export const storedValueSchema = object({
  formatVersion: number().integer().positive().required(),
  value: mixed((value): value is object => typeof value === 'object').required(),
})
  .required()
  .strict();
