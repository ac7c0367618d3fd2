import { type BlockPublic, retireBlock, rotateBlockSecret } from '@hushblock/api-client';

import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { formatCount } from '../../utils/text';

function describeActiveLocks({ activeLockCount }: BlockPublic): string | undefined {
  if (activeLockCount === 0) return undefined;
  return `${formatCount(activeLockCount, 'lock is', 'locks are')} active on this block. Its current label and stickers still unlock those phones, so leave them up for now.`;
}

export function confirmRotateSecret(block: BlockPublic): void {
  openConfirmation({
    title: `Replace the code of ${block.label}?`,
    consequence:
      'Do this if someone has copied the QR code. The old code stops working as each phone next connects, so print a new label and write its NFC stickers again.',
    warning: describeActiveLocks(block),
    confirmLabel: 'Replace code',
    successMessage: 'Code replaced. Print the new label.',
    onConfirm: () => rotateBlockSecret({ path: { block_id: block.id } }),
  });
}

export function confirmRetireBlock(block: BlockPublic): void {
  const warning = describeActiveLocks(block);
  const consequence =
    "It will no longer start locks, and this can't be undone. Its past locks stay in your reports.";
  openConfirmation({
    title: `Retire ${block.label}?`,
    consequence: warning ? consequence : `${consequence} No locks are active on it.`,
    warning,
    confirmLabel: 'Retire block',
    successMessage: `${block.label} retired`,
    onConfirm: () => retireBlock({ path: { block_id: block.id } }),
  });
}
