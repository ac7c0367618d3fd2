import { PhoneDriver } from '../../harness/phone-driver';
import { reopenApp, test as base } from './capture';

// React logs the error that its boundary catches, which the default fixture treats as a failure.
const test = base.extend({
  phone: async ({ page, backend }, provide) => {
    const phone = new PhoneDriver(page);
    await phone.openPreview(backend);
    await provide(phone);
  },
});

test('A rendering error during a lock', async ({ phone, organisation, captureState }) => {
  const block = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  await phone.lockWithBlock(block);
  await phone.page.evaluate(() => {
    Object.assign(window.previewPhone?.adapters.clock ?? {}, { uses24HourFormat: null });
  });
  await reopenApp(phone);
  await captureState('error-boundary', 'Your lock is still on');
});

test('Data from a newer release', async ({ phone, captureState }) => {
  await phone.page.evaluate(() => {
    const account = JSON.stringify({ formatVersion: 999, value: {} });
    window.previewPhone?.stores.storage.setState({ account });
  });
  await phone.page.reload();
  await captureState('launch-update-required', 'Update Hushblock');
});
