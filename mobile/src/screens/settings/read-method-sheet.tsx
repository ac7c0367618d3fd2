import type { ReactElement } from 'react';

import type { ReadMethod } from '../../adapters/lock-module';
import { FailureBanner } from '../../components/common/failure-banner';
import { IconRow, type IconRowProps } from '../../components/common/icon-row';
import { MessageSheet } from '../../components/common/message-sheet';
import { SelectionMark } from '../../components/common/selection-mark';
import { Banner } from '../../components/ui/banner';
import { Card } from '../../components/ui/card';
import { Column } from '../../components/ui/stack';
import { Touchable } from '../../components/ui/touchable';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useDeviceState, useReadMethod } from '../../hooks/use-device';
import { useIsLocked } from '../../hooks/use-lock';

const OPTIONS: { method: ReadMethod; row: IconRowProps }[] = [
  { method: 'nfc', row: { icon: 'nfc', title: 'NFC', description: 'Tap the phone on the block' } },
  { method: 'qr', row: { icon: 'scan', title: 'QR', description: 'Scan the code on the block' } },
];

export function ReadMethodSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { reader, permissions } = useServices();
  const { nfcState } = useDeviceState();
  const isLocked = useIsLocked();
  const readMethod = useReadMethod();
  const selection = useAsyncAction(reader.setPreferredReadMethod);
  const nfcAction = { label: 'Turn on', onPress: () => permissions.openSettings('nfc') };

  return (
    <MessageSheet icon="block" title="Lock with" onClose={onClose}>
      <Column role="radiogroup" collapsable={false}>
        {OPTIONS.map(({ method, row }) => (
          <Touchable
            key={method}
            role="radio"
            aria-checked={method === readMethod}
            disabled={nfcState !== 'enabled'}
            onPress={() => selection.runAction(method)}
          >
            <Card isHighlighted={method === readMethod}>
              <IconRow
                {...row}
                tone={method === readMethod ? 'primary' : 'neutral'}
                trailing={<SelectionMark isSelected={method === readMethod} />}
              />
            </Card>
          </Touchable>
        ))}
      </Column>
      {nfcState === 'disabled' && (
        <Banner icon="nfc" title="NFC is off." action={isLocked ? undefined : nfcAction} />
      )}
      {nfcState === 'unsupported' && (
        <Banner icon="nfc" tone="neutral" title="This phone has no NFC." />
      )}
      <FailureBanner reason={selection.failureReason} />
    </MessageSheet>
  );
}
