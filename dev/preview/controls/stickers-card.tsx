import type { ReactElement } from 'react';

import { type FakeSticker, STICKERS } from '../../fake-adapters';
import { revealPhone } from '../page/page-store';
import { useDeviceState, usePhone } from '../page/phone-context';
import { TapButton } from './read-buttons';
import { ButtonGroup, Card, Note, PillButton, Row } from './ui';

const OTHER_BLOCK_PAYLOAD = 'blk1:00000000-0000-4000-8000-000000000000:00000000';

const STICKERS_BY_LABEL: Record<string, FakeSticker> = {
  Blank: STICKERS.blank,
  'Too small': STICKERS.small,
  'Read-only': STICKERS.readOnly,
  'Moved too soon': STICKERS.movedTooSoon,
  'Another block’s': { ...STICKERS.blank, text: OTHER_BLOCK_PAYLOAD },
};

export function StickersCard(): ReactElement {
  const { controls } = usePhone();
  const { isWaitingForTag, sticker: lastSticker } = useDeviceState();

  function holdSticker(sticker: FakeSticker): void {
    if (isWaitingForTag) controls.holdSticker(sticker);
    revealPhone(isWaitingForTag ? null : 'Hushblock is not waiting for a sticker.');
  }

  return (
    <Card title="NFC stickers" icon="nfc">
      <Note>As an administrator, open Settings, “Set up a block”, then hold one to the phone.</Note>
      <ButtonGroup>
        {Object.entries(STICKERS_BY_LABEL).map(([label, sticker]) => (
          <PillButton key={label} onClick={() => holdSticker(sticker)}>
            {label}
          </PillButton>
        ))}
      </ButtonGroup>
      {lastSticker?.text && (
        <Row label="The same sticker">
          <TapButton text={lastSticker.text} />
          <PillButton onClick={() => holdSticker(lastSticker)}>Hold again</PillButton>
        </Row>
      )}
    </Card>
  );
}
