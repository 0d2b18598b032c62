import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

type Glyphs = Record<string, number>;

const iconPackage = dirname(
  createRequire(import.meta.url).resolve(
    '@react-native-vector-icons/material-design-icons/package.json',
  ),
);
const glyphsFile = join(iconPackage, 'glyphmaps', 'MaterialDesignIcons.json');
const fontFile = join(iconPackage, 'fonts', 'MaterialDesignIcons.ttf');

function quotedWords(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap(
      file =>
        readFileSync(join(folder, file), 'utf8').match(
          /(?<=['"])[a-z][a-z\d-]*(?=['"])/g,
        ) ?? [],
    );
}

/** Each icon that the source names, both filled and outlined. */
function glyphsNamedIn(folders: string[]): Glyphs {
  const names = new Set(
    folders.flatMap(quotedWords).map(word => word.replace(/-outline$/, '')),
  );
  const all: Glyphs = JSON.parse(readFileSync(glyphsFile, 'utf8'));
  return Object.fromEntries(
    Object.entries(all).filter(([name]) =>
      names.has(name.replace(/-outline$/, '')),
    ),
  );
}

/** Cuts the 1.3 MB icon font and its map of names down to the icons in use. */
export function iconSubset(sourceFolders: string[]): Plugin {
  const glyphs = glyphsNamedIn(sourceFolders);
  let fontPath = '';
  return {
    name: 'icon-subset',
    enforce: 'pre',
    load: {
      filter: { id: /glyphmaps[\\/]MaterialDesignIcons\.json$/ },
      handler: () => JSON.stringify(glyphs),
    },
    async renderStart() {
      const source = await subsetFont(
        readFileSync(fontFile),
        String.fromCodePoint(...Object.values(glyphs)),
        { targetFormat: 'woff2' },
      );
      fontPath = this.getFileName(
        this.emitFile({ type: 'asset', name: 'icons.woff2', source }),
      );
    },
    transformIndexHtml: {
      order: 'post',
      handler: () => [
        {
          tag: 'style',
          children: `@font-face{font-family:MaterialDesignIcons;font-display:block;src:url(/app/${fontPath})}`,
          injectTo: 'head',
        },
      ],
    },
  };
}
