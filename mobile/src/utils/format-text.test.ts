import { getInitials } from './format-text';

it.each([
  ['Maya Okafor', 'MO'],
  ['maya', 'M'],
  [' Ana  de la Cruz ', 'AC'],
  ['𠮷田 花', '𠮷花'],
])('abbreviates "%s" as %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
