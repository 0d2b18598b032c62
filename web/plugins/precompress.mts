import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

// Higher qualities save little more and take many times as long.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, brotliOptions),
  );
}

/** Writes compressed copies beside the assets, so the server only sends files. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({ dir = '' }, bundle) {
      await Promise.all(
        Object.keys(bundle)
          .filter(file => /\.(js|css|wasm)$/.test(file))
          .map(file => compress(join(dir, file))),
      );
    },
  };
}
