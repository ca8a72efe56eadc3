// Latin accents, joiners, apostrophes and the nukta, which people type or leave out at will.
// The vowel signs of Indian scripts are marks too, but they spell the word, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|\u200c|\u200d|\u093c|['’‘`´]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** The words of a text, without the case, accents and punctuation that people vary. */
export function wordsOf(text: string): string[] {
  const plain = text.replace(/´/g, '').normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
  return plain.replace(/&/g, ' and ').match(WORD) ?? [];
}

/** "Café  Coffee-Day" is "cafe coffee day". */
export function fold(text: string): string {
  return wordsOf(text).join(' ');
}

/** "Road House Blues" and "Roadhouse blues" are both "roadhouseblues". */
export function squash(text: string): string {
  return wordsOf(text).join('');
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/** Tests folded text for any of the comma-separated phrases, each a pattern of whole words. */
export function anyPhrase(phrases: string): RegExp {
  const choices = phrases.split(',').map((phrase) => phrase.trim());
  return new RegExp(`(?:^| )(?:${choices.join('|')})(?= |$)`, 'u');
}

export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** An order that is the same in every locale. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
