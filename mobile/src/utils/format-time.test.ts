import { formatDuration } from './format-time';

it.each([
  [0, '0 min'],
  [20, '< 1 min'],
  [58 * 60, '58 min'],
  [59 * 60 + 45, '1 h'],
  [(14 * 60 + 5) * 60, '14 h 5 min'],
])('formats a duration of %i seconds as "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds * 1000)).toBe(expectedText);
});
