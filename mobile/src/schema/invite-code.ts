import { object, string } from 'yup';

export const INVITE_CODE_LENGTH = 8;

/** Whitespace, hyphens, and the dashes and zero-width characters that messaging apps insert. */
const SEPARATORS = /[\s\-\u200b-\u2015]/g;

export function normaliseInviteCode(text: string): string {
  return text.replace(SEPARATORS, '').toUpperCase();
}

export const inviteCodeSchema = string()
  .transform(normaliseInviteCode)
  .required('Enter your invite code')
  .length(INVITE_CODE_LENGTH, `Enter all ${INVITE_CODE_LENGTH} characters`)
  .matches(/^[A-Z2-9]*$/, 'Code not recognised');

export const joinFormSchema = object({ inviteCode: inviteCodeSchema });
