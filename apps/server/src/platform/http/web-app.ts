import { resolve } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The web app's own paths, besides meetings' links. It finds its screen from the URL, so each gets the same page. */
const PAGES = ['/', '/app/*'];

/** Expo puts a hash of a file's content into its name. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(files, {
    root: resolve(webDir),
    index: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, path) {
      void reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  for (const page of PAGES) {
    app.get(page, (_request, reply) => reply.header('x-robots-tag', 'noindex').sendFile('index.html'));
  }
}
