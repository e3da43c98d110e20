const SUFFIXES_BY_LAST_DIGIT = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1st", "12th" or "23rd". Hermes has no `Intl.PluralRules`. */
function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && SUFFIXES_BY_LAST_DIGIT[number % 10]) || 'th'}`;
}

export const describeRank = ({ points, rank }) =>
  points > 0 ? `${formatOrdinal(rank)} in the team` : 'Not ranked yet';
