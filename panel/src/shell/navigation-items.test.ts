import { expect, it } from 'vitest';

import { getNavigationItems } from './navigation-items';

function getLabels(...parameters: Parameters<typeof getNavigationItems>) {
  return getNavigationItems(...parameters).map((item) => item.label);
}

it.each([
  ['school', 'Classes'],
  ['company', 'Teams'],
] as const)('calls the rosters of a %s "%s"', (organisationType, expected) => {
  expect(getLabels('admin', organisationType)).toContain(expected);
});

it('leaves rosters and the activity log out for a family', () => {
  expect(getLabels('admin', 'family')).toEqual([
    'Dashboard',
    'Live locks',
    'Blocks',
    'Schedules',
    'Members',
    'Settings',
  ]);
});

it('gives staff only Live locks and their own settings', () => {
  expect(getLabels('staff', 'school')).toEqual(['Live locks', 'Settings']);
});
