/** Returns one of `tones` that is always the same for `id`. */
export function pickTone(id, tones) {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 1_000_003, 0);
  return tones[hash % tones.length];
}
