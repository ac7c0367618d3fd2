import type { SchedulePublic } from '@hushblock/api-client';
import { Box, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';

import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { getDurationMinutes, getVisibleHours, parseMinuteOfDay } from './schedule-times';
import classes from './week-view.module.css';
import { WEEKDAYS } from './weekdays';

interface WeekViewProps {
  schedules: SchedulePublic[];
  onSelect: (schedule: SchedulePublic) => void;
}

export function WeekView({ schedules, onSelect }: WeekViewProps): ReactElement {
  const { formatTimeOfDay } = useTimeFormatter();
  const { firstHour, hourCount } = getVisibleHours(schedules);

  return (
    <Box className={classes.week} style={{ '--first-hour': firstHour, '--hour-count': hourCount }}>
      <div className={classes.hourAxis} aria-hidden>
        {Array.from({ length: hourCount }, (_, index) => (
          <span key={index}>{formatTimeOfDay(`${firstHour + index}:00`)}</span>
        ))}
      </div>
      {WEEKDAYS.map((weekday) => (
        <div key={weekday.number} role="group" aria-label={weekday.name}>
          <div className={classes.dayName}>{weekday.shortName}</div>
          <div className={classes.dayColumn}>
            {schedules
              .filter((schedule) => schedule.weekdays.includes(weekday.number))
              .map((schedule) => (
                <UnstyledButton
                  key={schedule.id}
                  className={classes.slot}
                  aria-label={`${formatTimeOfDay(schedule.startTime)} to ${formatTimeOfDay(schedule.endTime)}`}
                  style={{
                    '--start-minute': parseMinuteOfDay(schedule.startTime),
                    '--duration-minutes': getDurationMinutes(schedule),
                  }}
                  onClick={() => onSelect(schedule)}
                >
                  <span className={classes.startTime}>{formatTimeOfDay(schedule.startTime)}</span>{' '}
                  <span className={classes.endTime}>to {formatTimeOfDay(schedule.endTime)}</span>
                </UnstyledButton>
              ))}
          </div>
        </div>
      ))}
    </Box>
  );
}
