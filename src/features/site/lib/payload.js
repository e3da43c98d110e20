// The content of a site's QR code: ecs:<siteId>:<timeslot>:<hmac>.

export const TIMESLOT_MS = 30_000;

const PAYLOAD_PATTERN = /^ecs:([0-9a-f-]{36}):(\d{1,10}):[0-9a-f]{64}$/;
const SHA256_BLOCK_SIZE = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

export const getTimeslot = (instant) => Math.floor(instant / TIMESLOT_MS);

/** Returns `{ siteId, issuedAt }`, with the timeslot's start in Unix milliseconds, or null for other text. */
export function parsePayload(text) {
  const match = PAYLOAD_PATTERN.exec(text);
  return match && { siteId: match[1], issuedAt: Number(match[2]) * TIMESLOT_MS };
}

/** RFC 2104, because expo-crypto has only plain digests. Returns lower-case hex. */
export async function computeHmacSha256(digestSha256, key, message) {
  const encoder = new TextEncoder();
  const keyBytes = encoder.encode(key);
  const keyBlock = new Uint8Array(SHA256_BLOCK_SIZE);
  keyBlock.set(keyBytes.length > SHA256_BLOCK_SIZE ? await digestSha256(keyBytes) : keyBytes);
  const digestWithKey = (pad, bytes) =>
    digestSha256(new Uint8Array([...keyBlock.map((byte) => byte ^ pad), ...bytes]));
  const hmac = await digestWithKey(OUTER_PAD, await digestWithKey(INNER_PAD, encoder.encode(message)));
  return Array.from(hmac, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function createPayload(digestSha256, { id, qrSecret }, timeslot) {
  const message = `${id}:${timeslot}`;
  return `ecs:${message}:${await computeHmacSha256(digestSha256, qrSecret, message)}`;
}
