import { AccessibilityInfo } from 'react-native';

import { hideToast, showErrorToast } from '../../components/ui/toast';
import type { ReadResult } from '../../domain/read-decision';

const REJECTION_MESSAGES: Partial<Record<ReadResult, string>> = {
  notLockBlock: 'Not a lock block',
  unregisteredBlock: "This block isn't registered to your group",
  wrongBlock: 'Use the block you locked with',
  blocksNotDownloaded: "Connect to download your group's blocks, then try again",
  failed: "That didn't save. Try the block again",
};

export function showReadResult(result: ReadResult): void {
  const rejectionMessage = REJECTION_MESSAGES[result];
  if (rejectionMessage) {
    showErrorToast(rejectionMessage);
    return;
  }
  hideToast();
  // An unlock opens a sheet, which TalkBack announces by itself.
  if (result === 'locked') AccessibilityInfo.announceForAccessibility('Locked');
}
