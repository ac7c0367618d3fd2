import { formatCountdown } from './format-countdown';

it.each([
  [9, '0', ':09', 'Less than a minute left'],
  [3599, '59', ':59', '59 minutes left'],
  [3660, '1:01', ':00', '1 hour 1 minute left'],
])('formats %i seconds as %s%s', (remainingSeconds, figure, seconds, accessibleLabel) => {
  expect(formatCountdown(remainingSeconds)).toMatchObject({ figure, seconds, accessibleLabel });
});
