import type { StatusViewProps } from '../../components/common/status-view';
import type { TagOperation, TagResult } from '../../hooks/use-tag-writing';

export const WAITING_TITLES: Record<TagOperation, string> = {
  write: 'Hold your phone on a blank sticker',
  overwrite: 'Hold your phone on the sticker again',
  makeReadOnly: 'Hold your phone on the same sticker',
};

export const RESULT_MESSAGES: Record<TagResult['status'], StatusViewProps> = {
  written: {
    icon: 'check',
    tone: 'success',
    title: 'Sticker ready',
    description: 'It was written and checked. Write a few, so that nobody has to queue.',
  },
  madeReadOnly: {
    icon: 'lock',
    tone: 'success',
    title: 'Sticker is now read-only',
    description: 'Nobody can change or erase it.',
  },
  tooSmall: {
    icon: 'error',
    tone: 'error',
    title: 'This sticker is too small',
    description: "It can't hold a block's code. Use an NTAG213 or a larger one.",
  },
  readOnly: {
    icon: 'lock',
    tone: 'error',
    title: 'This sticker is read-only',
    description: "It can't be written again. Use a blank one.",
  },
  otherBlock: {
    icon: 'block',
    tone: 'warning',
    title: 'This sticker is already another block',
    description: 'If you replace it, it stops locking and unlocking for that block.',
  },
  movedTooSoon: {
    icon: 'nfc',
    tone: 'warning',
    title: 'Moved too soon',
    description: 'Keep the phone still on the sticker until it finishes.',
  },
  differentTag: {
    icon: 'error',
    tone: 'warning',
    title: "That's a different sticker",
    description: "It doesn't carry this block, so it wasn't changed.",
  },
  unsupported: {
    icon: 'error',
    tone: 'warning',
    title: "This sticker can't be made read-only",
    description: 'It still works for locking and unlocking.',
  },
  nfcUnavailable: {
    icon: 'nfc',
    tone: 'error',
    title: "NFC didn't respond",
    description: 'Check that it is on, then try again.',
  },
  cancelled: { icon: 'nfc', title: 'Stopped waiting', description: 'No sticker was changed.' },
};
