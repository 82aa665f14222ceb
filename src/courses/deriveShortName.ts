const MAX_UNABBREVIATED_LENGTH = 6;
const MAX_INITIAL_COUNT = 4;

const STOP_WORD = /^(a|an|and|for|in|of|on|the|to|with|das|der|des|die|für|im|mit|und|von|zur?)$/i;
const SEQUENCE_NUMBER = /^([A-C]?\d{1,2}|I{1,3}|IV|VI{0,3})$/;
/** "Statistics" reads better as "STAT" than as "STA". */
const CONSONANT_CLUSTER_PREFIX = /^[b-df-hj-np-tv-z]{2}[aeiouy][a-z]/i;

/** Compound words, whose parts no rule can find. */
const CONVENTIONAL_ABBREVIATIONS: [RegExp, string][] = [
  [/^(database|datenbank)/i, 'DB'],
  [/^betriebssystem/i, 'BS'],
  [/^betriebswirtschaft/i, 'BWL'],
  [/^volkswirtschaft/i, 'VWL'],
];

function abbreviateWord(word: string): string {
  const conventional = CONVENTIONAL_ABBREVIATIONS.find(([pattern]) => pattern.test(word))?.[1];
  const prefix = CONSONANT_CLUSTER_PREFIX.exec(word)?.[0] ?? [...word].slice(0, 3).join('');
  return conventional ?? prefix.toUpperCase();
}

function joinInitials(words: string[]): string {
  const initials = words.slice(0, MAX_INITIAL_COUNT).map(([initial]) => initial);
  return initials.join('').toUpperCase();
}

/** A name for a narrow week column: "ALG", "DB", "OS" or "ANA 2". */
export function deriveShortName(title: string): string {
  if (title.length <= MAX_UNABBREVIATED_LENGTH) return title;
  const tokens = title.replace(/\(.*?\)|\[.*?\]/g, ' ').split(/[\s,:;/&–-]+/);
  const sequenceNumber = tokens.slice(1).find((token) => SEQUENCE_NUMBER.test(token));
  const words = tokens.filter(
    (token) => /^\p{L}\D*$/u.test(token) && !STOP_WORD.test(token) && token !== sequenceNumber,
  );
  const [firstWord] = words;
  if (firstWord === undefined) return title;
  const abbreviation = words.length === 1 ? abbreviateWord(firstWord) : joinInitials(words);
  return sequenceNumber === undefined ? abbreviation : `${abbreviation} ${sequenceNumber}`;
}
