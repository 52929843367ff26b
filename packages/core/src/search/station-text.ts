/** The abbreviations that station names, alerts and riders use, by the word that they stand for. */
const ABBREVIATIONS_BY_WORD = new Map([
  ['avenue', ['av', 'ave']],
  ['boulevard', ['blvd']],
  ['center', ['ctr', 'cntr']],
  ['circle', ['cir']],
  ['east', ['e']],
  ['fort', ['ft']],
  ['heights', ['hts', 'hgts']],
  ['international', ['intl']],
  ['maryland', ['md']],
  ['mount', ['mt']],
  ['national', ['natl']],
  ['park', ['pk']],
  ['place', ['pl']],
  ['plaza', ['plz']],
  ['road', ['rd']],
  ['southwest', ['sw']],
  ['square', ['sq']],
  ['station', ['stn']],
  ['street', ['st']],
  ['west', ['w']],
]);

const WORDS_BY_ABBREVIATION = new Map(
  [...ABBREVIATIONS_BY_WORD].flatMap(([word, abbreviations]) =>
    abbreviations.map(abbreviation => [abbreviation, word] as const)
  )
);

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʼ]/g;
const WORD = /[\p{L}\p{N}]+/gu;

/** Splits `text` into lower-case words without accents or punctuation. An apostrophe does not end a word. */
export function splitWords(text: string): string[] {
  return text.replace(APOSTROPHES, '').normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase().match(WORD) ?? [];
}

/** Lists the unabbreviated `word` with its abbreviations. */
export function listSpellings(word: string): string[] {
  return [word, ...(ABBREVIATIONS_BY_WORD.get(word) ?? [])];
}

/**
 * Reduces `text` to unabbreviated lower-case words separated by single spaces, so that all spellings of a name are
 * equal: "Mt. Vernon Sq" becomes "mount vernon square" and "L’Enfant" becomes "lenfant".
 */
export function normalizeStationText(text: string): string {
  return splitWords(text)
    .map(word => WORDS_BY_ABBREVIATION.get(word) ?? word)
    .join(' ');
}
