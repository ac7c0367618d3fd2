import type { IconName } from '../../components/ui/icon';
import type { Tone } from '../../config/theme';
import type { HistoryEntry } from '../../domain/history';

interface EntryFlag {
  label: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
  appliesTo: (entry: HistoryEntry) => boolean;
}

const ENTRY_FLAGS: EntryFlag[] = [
  {
    label: 'Interrupted',
    explanation: 'Lock protection was off for part of this lock.',
    icon: 'warning',
    tone: 'warning',
    appliesTo: (entry) => entry.interrupted,
  },
  {
    label: 'Clock changed',
    explanation: "The phone's clock was moved during this lock.",
    icon: 'clock',
    tone: 'warning',
    appliesTo: (entry) => entry.clockChanged,
  },
  {
    label: 'Not uploaded yet',
    explanation: 'It uploads with these times once the server can be reached.',
    icon: 'upload',
    tone: 'neutral',
    appliesTo: (entry) => entry.syncState === 'pending',
  },
  {
    label: 'Not accepted',
    explanation: "The server refused this lock, so your group doesn't see it.",
    icon: 'error',
    tone: 'error',
    appliesTo: (entry) => entry.syncState === 'rejected',
  },
];

export function getEntryFlags(entry: HistoryEntry): EntryFlag[] {
  return ENTRY_FLAGS.filter((flag) => flag.appliesTo(entry));
}
