/** For a test of a failure that the app is expected to log. */
export function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}
