import { readFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import type { Page } from '@playwright/test';

export async function download(
  page: Page,
  button: string,
): Promise<{ name: string; bytes: Buffer }> {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: button }).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

/** A CSV file's rows, keyed by its header. */
export function csvRows(bytes: Buffer): Record<string, string | undefined>[] {
  const [header = [], ...rows] = new TextDecoder()
    .decode(bytes)
    .trimEnd()
    .split('\r\n')
    .map(line =>
      [...`${line},`.matchAll(/(?:"((?:[^"]|"")*)"|([^,]*)),/g)].map(
        ([, quoted, bare = '']) => quoted?.replaceAll('""', '"') ?? bare,
      ),
    );
  return rows.map(row =>
    Object.fromEntries(header.map((name, at) => [name, row[at]])),
  );
}

/** The four figures of the line "Total" on each page. Figures are set in a standard font, so their bytes are their text. */
export function pdfTotals(bytes: Buffer): string[][] {
  const streams = bytes
    .toString('latin1')
    .matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs);
  return [...streams].flatMap(([, stream = '']) => {
    const content = inflateSync(Buffer.from(stream, 'latin1')).toString(
      'latin1',
    );
    const texts = [...content.matchAll(/\[(.*)\] TJ/g)].map(([, run = '']) =>
      Buffer.from(run.match(/(?<=<)\w+(?=>)/g)?.join('') ?? '', 'hex').toString(
        'latin1',
      ),
    );
    const at = texts.lastIndexOf('Total');
    return at < 0 ? [] : [texts.slice(at + 1, at + 5)];
  });
}
