import type { EndReason, ReadMethod } from '../adapters/lock-module';
import type { IconName } from '../components/ui/icon';
import type { Tone } from './theme';

interface EndReasonStyle {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const endReasonStyles: Record<EndReason, EndReasonStyle> = {
  tap: { label: 'Tap', description: 'The block', icon: 'block', tone: 'success' },
  schedule: { label: 'Schedule', description: 'The schedule', icon: 'calendar', tone: 'primary' },
  timeout: { label: 'Timeout', description: 'The 12-hour limit', icon: 'timer', tone: 'warning' },
  remote: { label: 'Remote', description: 'Your group', icon: 'key', tone: 'primary' },
};

export const readMethodLabels: Record<ReadMethod, string> = { nfc: 'NFC', qr: 'QR' };
