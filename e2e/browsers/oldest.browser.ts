import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from '@playwright/test';
import { parse } from 'acorn';
import { PLAIN_PAGE_SCRIPT } from '../../apps/server/src/platform/http/plain-page.ts';
import { ROOT } from '../../scripts/setup/run.ts';
import { firstWith, OLDEST, tooNewInScript, tooNewInStyles } from './too-new.ts';

/** Too new, and harmless. Add a name only after reading each use of it in the built scripts. */
const HARMLESS = new Set([
  // Asked for before it is used, or inside a `try`.
  ...['CompressionStream', 'DecompressionStream', 'Error.captureStackTrace', 'Intl.Segmenter', 'RTCErrorEvent'],
  ...['RTCRtpScriptTransform', 'RTCRtpSender.getCapabilities', 'SuppressedError', 'Symbol.asyncDispose'],
  ...['Symbol.dispose', 'Uint8Array.fromBase64', 'cookieStore', 'document.pictureInPictureElement'],
  ...['documentPictureInPicture', 'navigation', 'navigator.permissions', 'navigator.wakeLock', 'trustedTypes'],
  ...['CaptureController', '.requestFullscreen()', 'document.exitFullscreen', 'document.fullscreenElement'],
  ...['document.fullscreenEnabled', 'document.exitPictureInPicture', 'document.pictureInPictureEnabled'],
  // In parts of libraries that the app doesn't run.
  ...['ClipboardItem', 'RTCPeerConnectionIceErrorEvent', 'WebTransport'],
  // Libraries' own methods. Metro's `require.context().keys()` gives an array.
  ...['.bytes()', 'iterator.includes()'],
  // Without it, Japanese lines break between any two characters.
  'word-break:auto-phrase',
]);

/** Fetched only by a browser that can parse it. */
const ASKS_FIRST = /^spare-names-/;

const BUILD = join(ROOT, 'apps/mobile/dist/web');
const read = (path: string) => readFileSync(path, 'utf8');

test('the built app uses nothing that the oldest browsers lack', () => {
  const built = readdirSync(BUILD, { recursive: true, encoding: 'utf8' }).filter((path) => /\.(js|css)$/.test(path));
  expect(built.length).toBeGreaterThan(10);
  const files = [
    ...built.map((path) => join(BUILD, path)).filter((path) => !ASKS_FIRST.test(basename(path))),
    join(ROOT, 'apps/server/pdf-viewer/viewer.js'),
  ];
  // The note's editor has its style sheet as text.
  const sheets = [join(ROOT, 'apps/mobile/src/features/note/editor-style.ts')];

  const found = [...files, ...sheets].flatMap((path) =>
    (path.endsWith('.js') ? tooNewInScript : tooNewInStyles)(read(path))
      .filter((name) => !HARMLESS.has(name))
      .map((name) => `${name} in ${basename(path)}`),
  );
  expect(found, 'See docs/browsers.md').toEqual([]);
});

test('the check knows each kind of newness', () => {
  for (const [code, ...expected] of [
    ['a?.b ?? [].at(-1); Object.keys(a).map(f); /(?<name>\\p{L})(?=b)/u; class A { #b = 1 }'],
    ['class A { static { f() } }', 'syntax'],
    ['/(?<=a)b/', 'lookbehind', 'syntax'],
    ['new RegExp(`(?<!${a})b`)', 'lookbehind'],
    ['RegExp(a, "gv")', 'v flag'],
    ['a.toSorted(); a.union(b)', '.toSorted()', '.union()'],
    ['a.values().map(f)', 'iterator.map()'],
    ['Object.groupBy(a, f); AbortSignal.timeout(1)', 'AbortSignal.timeout', 'Object.groupBy'],
    ['new window.OffscreenCanvas(1, 1)', 'OffscreenCanvas'],
  ])
    expect(tooNewInScript(code), code).toEqual(expected);

  expect(tooNewInStyles('a:focus-visible{display:flex;gap:1px;color:rgb(0,0,0)}')).toEqual([]);
  expect(
    tooNewInStyles('@container (width>1px){a:has(b){text-wrap:balance;color:color-mix(in srgb,red,blue)}}'),
  ).toEqual(expect.arrayContaining([':has', '@container', 'color-mix(', 'text-wrap']));
});

test('the plain page runs in any browser, is allowed to, and draws its line where the list does', () => {
  const [, script] = /<script>([^]*?)<\/script>/.exec(read(join(BUILD, 'index.html')));
  for (const code of [script, read(join(BUILD, 'plain-words.js'))]) parse(code, { ecmaVersion: 5 });
  expect(PLAIN_PAGE_SCRIPT).toBe(`'sha256-${createHash('sha256').update(script).digest('base64')}'`);

  expect(script).toContain('!([].findLast && window.structuredClone)');
  for (const { mdn, version } of OLDEST)
    expect(firstWith(['Array.findLast', 'structuredClone'], mdn), mdn).toBe(version);
});
