import type { MessageRow, StemRow, ThreadRow } from './messages.tables';

// A word is indexed under its first three letters and its first five. What is
// typed finds candidates by one of these, and each is then checked in full.

const SHORT_STEM = 3;
const LONG_STEM = 5;

export type ThreadKeys = Pick<ThreadRow, 'companyId' | 'searchKey'>;
export type IndexedPart = Pick<MessageRow, 'searchText' | 'sentAt' | 'seq'>;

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

/** Stands for a company in `messageStems`. Two that share one see no more, as seats decide that. */
export function companyKeyOf(companyId: string): number {
  return parseInt(companyId.slice(0, 7), 16);
}

export function stemRowsOf(
  { companyId, searchKey }: ThreadKeys,
  { searchText, sentAt, seq }: IndexedPart,
): StemRow[] {
  const companyKey = companyKeyOf(companyId);
  return stemsOf(searchText).map(stem => ({
    searchKey,
    stem,
    sentAt,
    seq,
    companyKey,
  }));
}
