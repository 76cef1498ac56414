import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import files from '@fastify/static';
import { PDF_VIEWER_PATH } from '@mvm/protocol';
import type { FastifyInstance } from 'fastify';

const PAGE = fileURLToPath(new URL('../../pdf-viewer', import.meta.url));
const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** The legacy build, since the other needs this year's browsers. Chinese, Japanese and Korean text needs the cmaps. */
const SERVED =
  /^\/(index\.html|viewer\.js|legacy\/build\/pdf(\.worker)?\.min\.mjs|(cmaps|iccs|standard_fonts|wasm)\/[\w.-]+)?$/;

/** Unlike the app, this page may be framed by our own, and may run the image decoders, which are WebAssembly. */
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "connect-src 'self' blob:",
  "style-src 'unsafe-inline'",
  "font-src 'self' data:",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'self'",
].join('; ');

/** Serves the page on which every device draws a presented PDF, and pdf.js beside it. */
export async function servePdfViewer(app: FastifyInstance): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook('onRequest', (_request, reply, done) => {
      void reply.headers({ 'content-security-policy': POLICY, 'x-frame-options': 'SAMEORIGIN' });
      done();
    });
    await scope.register(compress, { encodings: ['gzip'], globalDecompression: false });
    await scope.register(files, {
      root: [PAGE, PDFJS],
      prefix: PDF_VIEWER_PATH,
      allowedPath: (path) => SERVED.test(path),
      decorateReply: false,
    });
  });
}
