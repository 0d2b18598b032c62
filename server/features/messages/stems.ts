// A word is indexed under its first three letters and its first five. What is
// typed finds candidates by one of these, and each is then checked in full.

const SHORT_STEM = 3;
const LONG_STEM = 5;

export function stemToLookUp(word: string): string {
  const letters = [...word];
  const length = letters.length >= LONG_STEM ? LONG_STEM : SHORT_STEM;
  return letters.slice(0, length).join('');
}

export function stemsOf(searchText: string): string[] {
  const stems = searchText
    .split(' ')
    .filter(Boolean)
    .map(stemToLookUp)
    .flatMap(stem => [stem, [...stem].slice(0, SHORT_STEM).join('')]);
  return [...new Set(stems)];
}
