import { createHash, createHmac } from 'node:crypto';

import { computeHmacSha256, createPayload, parsePayload } from './payload';

const SITE = { id: '3f2b8c1e-7a4d-4e9b-b5c6-0d1e2f3a4b5c', qrSecret: 'secret' };
const digestSha256 = async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest());

test.each([
  ['a short key', 'secret'],
  ['a key with accents', 'clé secrète'],
  ['a key of one block', 'k'.repeat(64)],
  ['a key longer than a block', 'k'.repeat(131)],
])('the HMAC with %s equals that of Node', async (_, key) => {
  const expected = createHmac('sha256', key).update('message').digest('hex');

  expect(await computeHmacSha256(digestSha256, key, 'message')).toBe(expected);
});

test('a payload is the same as the server computes', async () => {
  expect(await createPayload(digestSha256, SITE, 60000000)).toBe(
    `ecs:${SITE.id}:60000000:6d2d0a7bb400bc9d789956a4aa7eb011af9864b50d0a141312359f556fd5fa2a`,
  );
});

test('parsing gives the site and the start of the timeslot', async () => {
  const payload = await createPayload(digestSha256, SITE, 60000000);

  expect(parsePayload(payload)).toEqual({ siteId: SITE.id, issuedAt: 1_800_000_000_000 });
});
