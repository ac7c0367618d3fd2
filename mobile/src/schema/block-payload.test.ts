import { parseBlockPayload } from './block-payload';

const BLOCK_ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
const PAYLOAD = `blk1:${BLOCK_ID}:0a1b2c3d`;

it.each([PAYLOAD, PAYLOAD.toUpperCase(), `  ${PAYLOAD}\r\n`])('parses %j', (text) => {
  expect(parseBlockPayload(text)).toEqual({ blockId: BLOCK_ID, hmac8: '0a1b2c3d' });
});

it.each([
  null,
  '',
  `https://example.com/${PAYLOAD}`,
  `blk2:${BLOCK_ID}:0a1b2c3d`,
  `blk1:${BLOCK_ID}:0a1b2c3`,
  `${PAYLOAD}:extra`,
  'blk1:constructor:0a1b2c3d',
])('returns null for %j', (text) => {
  expect(parseBlockPayload(text)).toBeNull();
});
