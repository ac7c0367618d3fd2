import { STICKERS } from '../../../dev/fake-adapters';
import { holdRequests, LONGEST_LABEL, test } from './capture';

test('The block list with nothing to write', async ({ phone, organisation, captureState }) => {
  await phone.setUpMember(organisation.administrator);
  await phone.openTab('Settings');
  const failRequests = await holdRequests(phone, '/admin/blocks');
  await phone.getButton('Set up a block').click();
  await captureState('block-list-loading', 'Set up a block');
  await failRequests();
  await captureState('block-list-failed', "Couldn't load your blocks");
  await phone.getButton('Try again').click();
  await captureState('block-list-empty', 'Add a block in the web panel');
  await phone.setDeviceState({ nfcState: 'disabled' });
  await captureState('block-list-nfc-off', 'Turn it on to write');
});

test('Writing a sticker', async ({ phone, organisation, captureState, captureCrowdedState }) => {
  const block = await organisation.addBlock(LONGEST_LABEL);
  const otherBlock = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  await phone.openTab('Settings');
  await phone.getButton('Set up a block').click();
  await phone.getButton(new RegExp(LONGEST_LABEL)).click();
  await captureState('tag-waiting', 'Hold your phone');

  for (const [name, sticker, expectedText] of [
    ['too-small', STICKERS.small, 'too small'],
    ['read-only', STICKERS.readOnly, 'is read-only'],
    ['moved-too-soon', STICKERS.movedTooSoon, 'Moved too soon'],
    ['other-block', { ...STICKERS.blank, text: otherBlock.payload }, 'already another block'],
  ] as const) {
    await phone.holdSticker(sticker);
    await captureState(`tag-${name}`, expectedText);
    await phone.getButton('Try again').click();
  }

  await phone.holdSticker('blank');
  await captureCrowdedState('tag-written', 'Sticker ready');
  await phone.getButton('Make read-only').click();
  await captureState('tag-read-only-confirmation', 'This is permanent');
  await phone.getButton('Make read-only for good').click();
  await phone.holdSticker({ ...STICKERS.blank, text: block.payload });
  await captureState('tag-made-read-only', 'now read-only');

  await phone.getButton('Done').click();
  await captureCrowdedState('block-list', 'Sticker written');
});

test('Failures after writing a sticker', async ({
  phone,
  organisation,
  captureState,
  captureCrowdedState,
}) => {
  const block = await organisation.addBlock('Library');
  await phone.setUpMember(organisation.administrator);
  await phone.openTab('Settings');
  await phone.getButton('Set up a block').click();
  await phone.getButton(/Library/).click();

  await phone.setDeviceState({ isOnline: false });
  await phone.holdSticker('blank');
  await captureCrowdedState('tag-not-saved', 'Not shown in the web panel yet');

  await phone.getButton('Make read-only').click();
  await phone.getButton('Make read-only for good').click();
  await phone.holdSticker('blank');
  await captureState('tag-different', 'a different sticker');

  await phone.getButton('Try again').click();
  await phone.holdSticker({ ...STICKERS.blank, text: block.payload, canMakeReadOnly: false });
  await captureState('tag-read-only-unsupported', "can't be made read-only");

  await phone.page.evaluate(() => {
    Object.assign(window.previewPhone?.adapters.nfcWriter ?? {}, {
      waitForTag: () => Promise.reject(new Error('The NFC service is unavailable')),
    });
  });
  await phone.getButton('Write another sticker').click();
  await captureState('tag-nfc-unavailable', "NFC didn't respond");
});
