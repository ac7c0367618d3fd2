import type { ReactElement } from 'react';

import type { NfcState } from '../../adapters/nfc';
import { Message } from '../../components/common/message';
import { SquareSlot } from '../../components/common/square-slot';
import { Cube } from '../../components/illustrations/cube';
import { Halo } from '../../components/illustrations/halo';
import { useDeviceState, useReadMethod } from '../../hooks/use-device';
import { useIsScreenActive } from '../../hooks/use-is-screen-active';
import { LockTotals } from './lock-totals';
import { ReaderActions } from './reader-actions';

const CUBE_SIZE_RATIO = 0.4;

const SCAN_INSTRUCTIONS: Record<NfcState, string> = {
  enabled: 'Scan the QR on the block to lock.',
  disabled: 'NFC is off. Scan the QR on the block to lock.',
  unsupported: 'This phone has no NFC. Scan the QR on the block to lock.',
};

export function UnlockedView(): ReactElement {
  const { nfcState } = useDeviceState();
  const usesNfc = useReadMethod() === 'nfc';
  const isScreenActive = useIsScreenActive();
  return (
    <>
      <SquareSlot>
        {(size) => (
          <Halo size={size} isPulsing={usesNfc && isScreenActive}>
            <Cube size={size * CUBE_SIZE_RATIO} />
          </Halo>
        )}
      </SquareSlot>
      <Message
        titleVariant="display"
        title={usesNfc ? 'Tap your block' : 'Scan your block'}
        description={
          usesNfc ? 'Hold the back of your phone on it to lock.' : SCAN_INSTRUCTIONS[nfcState]
        }
      />
      <ReaderActions />
      <LockTotals />
    </>
  );
}
