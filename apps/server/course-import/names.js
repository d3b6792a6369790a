/** Words that sources add to or omit from the name of one course. */
const GENERIC_WORDS = new Set(
  'the and at de of golf club golfclub course country links resort gc cc gcc'.split(' '),
);

function splitWords(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\u0300-\u036f]|['’.]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

function selectDistinctiveWords(name) {
  const words = splitWords(name);
  return words.every((word) => GENERIC_WORDS.has(word))
    ? words
    : words.filter((word) => !GENERIC_WORDS.has(word));
}

/** Returns `name` without case, accents, spaces and punctuation. */
export function normalizeName(name) {
  return splitWords(name).join('');
}

/** Returns the normalized `name` without generic words such as "golf" and "club". */
export function buildNameKey(name) {
  return selectDistinctiveWords(name).join('');
}

/** Returns whether `name` has every distinctive word of `partialName`, however they are spaced. */
export function containsName(name, partialName) {
  const words = selectDistinctiveWords(name);
  const partialWords = selectDistinctiveWords(partialName);
  return (
    partialWords.every((word) => words.includes(word)) ||
    words.some((_, index) => words.slice(0, index + 1).join('') === partialWords.join(''))
  );
}
