// The same rules as server/internal/search, so that a search finds the same records offline.
const REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Returns `text` in lower case and without accents. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđıς]/g, (letter) => REPLACEMENTS[letter]);
}

/** True if `texts` together contain every word of `term`. An empty term matches everything. */
export function matchesSearch(term, texts) {
  if (!term?.trim()) return true;
  const searchText = normalizeText(texts.filter(Boolean).join(' '));
  return normalizeText(term)
    .split(/\s+/)
    .every((word) => searchText.includes(word));
}

/** Compares by code unit, as for dates and IDs. It is much faster than `localeCompare` on Hermes. */
export const compareText = (first, second) => (first < second ? -1 : Number(first > second));

const sortNamesByRecord = new WeakMap();

function getSortName(record) {
  if (!sortNamesByRecord.has(record)) sortNamesByRecord.set(record, normalizeText(record.name));
  return sortNamesByRecord.get(record);
}

/** Orders records by `name`, regardless of case and accents. */
export const compareByName = (first, second) =>
  compareText(getSortName(first), getSortName(second)) || compareText(first.id, second.id);
