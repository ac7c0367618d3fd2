import { getAppStage } from './app-stage';
import { buildAccount, buildProfile } from './testing/factories';

it.each([
  ['welcome', 'signed out', { profile: null }],
  ['welcome', 'the sign-in has expired', { isSignInExpired: true }],
  ['join', 'there is no membership', { profile: buildProfile({ membership: null }) }],
  ['permissions', 'permissions are not completed', { hasCompletedPermissions: false }],
  ['home', 'set up', {}],
])('is %s when %s', (expectedStage, _condition, overrides) => {
  expect(getAppStage(buildAccount(overrides), false)).toBe(expectedStage);
});

it('stays home when the sign-in expires during a lock', () => {
  expect(getAppStage(buildAccount({ isSignInExpired: true }), true)).toBe('home');
});
