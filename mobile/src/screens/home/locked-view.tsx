import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Message } from '../../components/common/message';
import { SquareSlot } from '../../components/common/square-slot';
import { Card } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { getDeadline, type ActiveLockSession } from '../../domain/lock-session';
import { useReadMethod } from '../../hooks/use-device';
import { useFormatTime } from '../../hooks/use-format-time';
import { useTheme } from '../../hooks/use-theme';
import { Countdown } from './countdown';
import { ReaderActions } from './reader-actions';

export function LockedView({ lockSession }: { lockSession: ActiveLockSession }): ReactElement {
  const { colors } = useTheme();
  const verb = useReadMethod() === 'nfc' ? 'Tap' : 'Scan';
  const { endAtMs, endReason } = getDeadline(lockSession);
  return (
    <>
      <SquareSlot>
        {(size) => <Countdown size={size} totalMs={endAtMs - lockSession.startedAtMs} />}
      </SquareSlot>
      <Message title={lockSession.blockLabel} description={`${verb} the same block to unlock.`} />
      <ReaderActions />
      <Card style={styles.times}>
        <LabelledTime label="Started" timeMs={lockSession.startedAtMs} />
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
        <LabelledTime
          label={endReason === 'schedule' ? 'Schedule ends' : '12-hour limit'}
          timeMs={endAtMs}
        />
      </Card>
      <Row gap="sm" style={styles.callsNote}>
        <Icon name="call" size={18} color="textMuted" variant="Bold" />
        <Text variant="caption" color="textMuted" style={styles.callsText}>
          Calls and SMS still work
        </Text>
      </Row>
    </>
  );
}

function LabelledTime({ label, timeMs }: { label: string; timeMs: number }): ReactElement {
  const formatTime = useFormatTime();
  const time = formatTime(timeMs);
  return (
    <View accessible aria-label={`${label}: ${time}`} style={styles.time}>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
      <Text variant="heading" align="center">
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  time: { flex: 1, justifyContent: 'flex-end' },
  divider: { width: 1 },
  callsNote: { justifyContent: 'center' },
  callsText: { flexShrink: 1 },
});
