import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

export interface WebAppOptions {
  settings: { webRoot: string; sentryDsn?: string | null };
  isDemo: boolean;
}

const SETTINGS_MARK = '<!-- server settings -->';

function contentPolicy(sentryDsn: URL | undefined): string {
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    `connect-src 'self' blob: data: ${sentryDsn?.origin ?? ''}`.trim(),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function settingsTags(sentryDsn: URL | undefined, isDemo: boolean): string {
  return [
    sentryDsn &&
      `<meta name="sentry-dsn" content="${encodeURIComponent(sentryDsn.href)}">`,
    isDemo && '<script src="/demo/bar/demo-bar.js"></script>',
  ]
    .filter(Boolean)
    .join('');
}

/** Serves the browser build under /app/. Every screen's URL gets the same page. */
export async function registerWebApp(
  app: FastifyInstance,
  { settings, isDemo }: WebAppOptions,
): Promise<void> {
  const root = resolve(settings.webRoot);
  const sentryDsn = settings.sentryDsn
    ? new URL(settings.sentryDsn)
    : undefined;
  const tags = settingsTags(sentryDsn, isDemo);
  const policy = contentPolicy(sentryDsn);
  const readBuilt = (file: string): Promise<string> =>
    readFile(join(root, file), 'utf8');

  const sendFresh = (
    reply: FastifyReply,
    type: string,
    body: string,
  ): FastifyReply =>
    reply
      .type(`${type}; charset=utf-8`)
      .header('cache-control', 'no-cache')
      .header('content-security-policy', policy)
      .send(body);

  await app.register(async web => {
    const folders = [
      { prefix: '/app/assets/', root: join(root, 'assets'), hashed: true },
      { prefix: '/app/icons/', root: join(root, 'icons') },
      ...(isDemo
        ? [{ prefix: '/demo/bar/', root: join(root, '..', 'demo-bar') }]
        : []),
    ];
    for (const { hashed = false, ...folder } of folders) {
      await web.register(fastifyStatic, {
        ...folder,
        decorateReply: false,
        suppressWarning: true,
        index: false,
        preCompressed: hashed,
        immutable: hashed,
        maxAge: hashed ? '1y' : 0,
      });
    }

    for (const path of ['/', '/app']) {
      web.get(path, (_, reply) => reply.redirect('/app/'));
    }

    web.get('/app/manifest.webmanifest', async (_, reply) =>
      sendFresh(
        reply,
        'application/manifest+json',
        await readBuilt('manifest.webmanifest'),
      ),
    );

    // The worker stores the page, so a change of settings must change the worker.
    const settingsHash = createHash('sha256')
      .update(tags + policy)
      .digest('hex');
    web.get('/app/sw.js', async (_, reply) =>
      sendFresh(
        reply,
        'text/javascript',
        `${await readBuilt('sw.js')}// ${settingsHash}\n`,
      ),
    );

    web.get('/app/*', async (_, reply) =>
      sendFresh(
        reply,
        'text/html',
        (await readBuilt('index.html')).replace(SETTINGS_MARK, tags),
      ),
    );
  });
}
