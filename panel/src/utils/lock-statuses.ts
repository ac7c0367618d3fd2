import type { LiveLockStatus } from '@hushblock/api-client';

import type { Tone } from '../theme/palette';

export interface StatusBadge {
  label: string;
  tone: Tone;
  explanation?: string;
}

export const LOCK_STATUSES: Record<LiveLockStatus, Required<StatusBadge>> = {
  interrupted: {
    label: 'Interrupted',
    tone: 'error',
    explanation: 'Lock protection was turned off during this lock, so apps may have been usable.',
  },
  clock_changed: {
    label: 'Clock changed',
    tone: 'error',
    explanation: "The phone's clock was moved during this lock.",
  },
  no_contact: {
    label: 'No contact',
    tone: 'warning',
    explanation:
      "The phone hasn't checked in for 30 minutes. It may just be offline or switched off.",
  },
  unlocked_early: {
    label: 'Unlocked early',
    tone: 'warning',
    explanation:
      'Unlocked before the scheduled end. “QR” means by a scan, which a photo of the code also allows.',
  },
  not_locked: {
    label: 'Not locked',
    tone: 'neutral',
    explanation: "Hasn't tapped, or tapped offline and the phone hasn't reported it yet.",
  },
  not_joined: {
    label: 'Not joined yet',
    tone: 'neutral',
    explanation: "On your list, but hasn't joined in the app with that email address.",
  },
  release_sent: {
    label: 'Release sent',
    tone: 'primary',
    explanation: 'Waiting for the phone. It unlocks as soon as it is online with its screen on.',
  },
  locked: {
    label: 'Locked',
    tone: 'success',
    explanation: 'Distracting apps are covered. Calls and SMS still work.',
  },
  no_supported_phone: {
    label: 'No supported phone',
    tone: 'neutral',
    explanation: 'Marked by an administrator, and left out of the count.',
  },
};
