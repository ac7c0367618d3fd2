import { inviteCodeSchema } from './invite-code';

it.each(['RVSD2345', 'rvsd2345', ' RVSD 2345\n', 'RVSD-2345', 'RVSD\u20132345', 'RVSD2345\u200b'])(
  'reads %j as RVSD2345',
  (text) => {
    expect(inviteCodeSchema.validateSync(text)).toBe('RVSD2345');
  },
);

it.each([
  ['RVSD234', 'Enter all 8 characters'],
  ['RVSD2340', 'Code not recognised'],
])('refuses %j with the message %j', (text, expectedMessage) => {
  expect(() => inviteCodeSchema.validateSync(text)).toThrow(expectedMessage);
});
