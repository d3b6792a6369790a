import { createRange } from '@pipit/domain/common';

/** Joins the name of a facility and the name of one of its layouts. */
export const LAYOUT_SEPARATOR = ' – ';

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

/** Returns the distinct keys of `name`, of its facility and of its layout. */
export function listNameKeys(name) {
  return [...new Set([name, ...name.split(LAYOUT_SEPARATOR)].map(buildNameKey))];
}

/** Returns whether `name` has every distinctive word of `partialName`, however they are spaced. */
export function containsName(name, partialName) {
  const words = selectDistinctiveWords(name);
  const partialWords = selectDistinctiveWords(partialName);
  const phrases = words.flatMap((_, start) =>
    createRange(start + 1, words.length).map((end) => words.slice(start, end).join('')),
  );
  return (
    partialWords.every((word) => phrases.includes(word)) || phrases.includes(partialWords.join(''))
  );
}
