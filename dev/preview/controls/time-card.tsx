import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { usePhone, useWallClockMs } from '../page/phone-context';
import { Card, Input, PillButton, Row } from './ui';

const DURATIONS_MS_BY_LABEL = {
  '1 min': millisecondsInMinute,
  '10 min': 10 * millisecondsInMinute,
  '1 h': millisecondsInHour,
  '12 h': 12 * millisecondsInHour,
};

export function TimeCard(): ReactElement {
  const { advanceTime, setWallClock } = usePhone().controls;
  const nowMs = useWallClockMs();
  const [inputValue, setInputValue] = useState(() => format(nowMs, "yyyy-MM-dd'T'HH:mm"));

  return (
    <Card title="Time" icon="clock">
      <Row label={format(nowMs, 'EEEE d MMMM, H:mm')}>
        <PillButton onClick={() => setWallClock(Date.now())}>Use real time</PillButton>
      </Row>
      <Row label="Let time pass">
        {Object.entries(DURATIONS_MS_BY_LABEL).map(([label, durationMs]) => (
          <PillButton key={label} onClick={() => advanceTime(durationMs)}>
            {label}
          </PillButton>
        ))}
      </Row>
      <form action={() => setWallClock(Date.parse(inputValue))}>
        <Row label="Change the clock">
          <Input
            required
            type="datetime-local"
            min="2000-01-01T00:00"
            max="2099-12-31T23:59"
            aria-label="Date and time"
            value={inputValue}
            onChange={(event) => setInputValue(event.target.value)}
          />
          <PillButton type="submit">Set</PillButton>
        </Row>
      </form>
    </Card>
  );
}
