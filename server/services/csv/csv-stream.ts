import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

/** Give amounts as numbers: text that starts with a minus sign is escaped. */
export type CsvRow = readonly (string | number | null)[];

/** UTF-8 that Excel opens with its accents, and in which no text runs as a formula. */
export function csvStream(
  header: readonly string[],
  batches: AsyncIterable<readonly CsvRow[]>,
): Readable {
  const options = {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  } as const;
  async function* chunks(): AsyncGenerator<string> {
    yield stringify([header], { ...options, bom: true });
    for await (const rows of batches) {
      yield stringify([...rows], options);
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
