import type { FailureReason } from '../services/api/request-error';

export const failureMessages: Record<FailureReason, string> = {
  network: "Can't reach the server. Check your connection and try again.",
  server: 'The server had a problem. Try again in a moment.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  signInExpired: 'Your sign-in has expired. Sign in again.',
  memberRemoved: "You're no longer in this group.",
  inviteCodeNotFound: 'Code not recognised',
  alreadyMember: "You're already in another group.",
  rejoinNotAllowed: 'Only an administrator can add you back to this group.',
  lastAdministrator: 'Make someone else an administrator in the web panel first.',
  refused: "The server didn't allow this. Ask your administrator.",
  unexpected: 'Something went wrong on this phone. Try again.',
};
