/* global addEventListener, devicePixelRatio, document, location, parent, visualViewport, window */
/** @import { PdfViewerOrder, PdfViewerReport } from '@mvm/protocol' */
/** @import * as PdfJs from 'pdfjs-dist' */

/** Under the 16.7 million at which iOS draws nothing, and 290 dots an inch on A4. */
const MAX_PIXELS = 8_000_000;
const MAX_SIDE_PIXELS = 8000;
const MIN_PIXEL_RATIO = 2;
/** A pinch stretches the drawing, which is made sharp again once the fingers rest this long. */
const REDRAW_AFTER_MS = 150;

/** @type {PdfViewerOrder | undefined} */
let order;
/** @type {Promise<PdfJs.PDFDocumentProxy> | undefined} */
let opened;
/** @type {PdfJs.RenderTask | undefined} */
let rendering;
/** Counts the drawings, so that one that was overtaken can tell. */
let latest = 0;
/** @type {number | undefined} */
let redraw;
let shownPage = 0;

/** @param {string} path */
const beside = (path) => new URL(path, import.meta.url).href;

/**
 * pdf.js names its own errors `…Exception`. A failed fetch or import has another name.
 * @param {unknown} error
 * @param {boolean} hasOpened
 */
function reasonFor(error, hasOpened) {
  // Safari before 16.4 can't parse pdf.js.
  if (error instanceof SyntaxError || error instanceof ReferenceError) return 'unsupported';
  return hasOpened || (error instanceof Error && error.name.endsWith('Exception')) ? 'unreadable' : 'unreachable';
}

/** @param {PdfViewerReport} message */
function report(message) {
  const { ReactNativeWebView: phone } = /** @type {{ ReactNativeWebView?: { postMessage(text: string): void } }} */ (
    window
  );
  if (phone) phone.postMessage(JSON.stringify(message));
  else parent.postMessage(JSON.stringify(message), location.origin);
}

/** @param {PdfViewerOrder} order */
async function open({ url, token }) {
  /** @type {Promise<typeof PdfJs>} */
  const library = import(beside('legacy/build/pdf.min.mjs'));
  const [pdfjs, response] = await Promise.all([
    library,
    fetch(url, { headers: token ? { authorization: `Bearer ${token}` } : {} }),
  ]);
  if (!response.ok) throw new Error('The file was refused');
  pdfjs.GlobalWorkerOptions.workerSrc = beside('legacy/build/pdf.worker.min.mjs');
  return pdfjs.getDocument({
    data: await response.arrayBuffer(),
    cMapUrl: beside('cmaps/'),
    iccUrl: beside('iccs/'),
    standardFontDataUrl: beside('standard_fonts/'),
    wasmUrl: beside('wasm/'),
    isEvalSupported: false,
  }).promise;
}

/**
 * Not by `getTextContent`, which loops over a stream with `for await`, as most Safaris can't.
 * @param {PdfJs.PDFPageProxy} page
 */
async function textOf(page) {
  /** @type {ReadableStream<Awaited<ReturnType<typeof page.getTextContent>>>} */
  const stream = page.streamTextContent();
  const reader = stream.getReader();
  let text = '';
  for (let part = await reader.read(); !part.done; part = await reader.read())
    for (const item of part.value.items) if ('str' in item) text += item.str + (item.hasEOL ? '\n' : '');
  return text;
}

/**
 * Draws on a new canvas, so that the page before stays until this one is whole.
 * @param {PdfJs.PDFPageProxy} page
 */
async function paint(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const density = Math.max(devicePixelRatio * (visualViewport?.scale ?? 1), MIN_PIXEL_RATIO);
  const most = Math.min(Math.sqrt(MAX_PIXELS / (width * height)), MAX_SIDE_PIXELS / Math.max(width, height));
  // A view that has no width yet still gives the page its shape.
  const viewport = page.getViewport({ scale: Math.min((document.body.clientWidth / width) * density || 1, most) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, viewport.width);
  canvas.height = Math.max(1, viewport.height);
  rendering = page.render({ canvas, viewport });
  await rendering.promise;
  // A screen reader reads what a canvas holds.
  canvas.textContent = await textOf(page).catch(() => '');
  page.cleanup();
  return canvas;
}

async function draw() {
  if (!order) return;
  const drawing = ++latest;
  rendering?.cancel();
  /** @type {number | undefined} */
  let pages;
  try {
    const pdf = await (opened ??= open(order));
    pages = pdf.numPages;
    const page = await pdf.getPage(Math.min(order.page, pages));
    if (drawing !== latest) return;
    const canvas = await paint(page);
    if (drawing !== latest) return;
    document.body.replaceChildren(canvas);
    if (page.pageNumber !== shownPage) window.scrollTo({ top: 0 });
    shownPage = page.pageNumber;
    report({ status: 'drawn', pages });
  } catch (error) {
    if (drawing !== latest) return;
    document.body.replaceChildren();
    report({ status: 'failed', reason: reasonFor(error, pages !== undefined), pages });
  }
}

addEventListener('message', (/** @type {MessageEvent<string>} */ { origin, data }) => {
  if (origin !== location.origin) return;
  /** @type {unknown} */
  const message = JSON.parse(data);
  order = /** @type {PdfViewerOrder} */ (message);
  void draw();
});
for (const view of [window, visualViewport]) {
  view?.addEventListener('resize', () => {
    window.clearTimeout(redraw);
    redraw = window.setTimeout(() => void draw(), REDRAW_AFTER_MS);
  });
}
document.body.dataset.ready = '';
report({ status: 'ready' });
