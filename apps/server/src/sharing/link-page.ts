import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES, type Meeting, PREVIEW_TAG, Refusal } from '@mvm/protocol';
import { meetingPreview } from '@mvm/protocol/schemas';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { LookUpCode } from '../meetings/code-lookup.ts';
import type { Platform } from '../platform/platform.ts';

const PRODUCT = 'Multilingual Meeting';
const GENERAL = { title: PRODUCT, description: 'A video meeting with live translated captions. No account needed.' };
/** The size that messengers show as a large card. */
const PICTURE = { path: '/link-preview.png', width: 1200, height: 630 };

/** Messengers keep what they fetch, so only a meeting that lets in anyone with its link shows its title. */
const isOpen = ({ autoAdmit, state }: Meeting) => autoAdmit && state !== 'ended';

const wordsOf = ({ title, languages }: Meeting) => ({
  title,
  description: languages.map((code) => LANGUAGES[code].nativeName).join(' · '),
});

function withPreview(page: string, meeting: Meeting | undefined, origin: string): string {
  const { title, description } = meeting ? wordsOf(meeting) : GENERAL;
  const properties = {
    type: 'website',
    site_name: PRODUCT,
    title,
    description,
    image: origin + PICTURE.path,
    'image:width': String(PICTURE.width),
    'image:height': String(PICTURE.height),
  };
  const tags = [
    `<title>${escapeHtml(title)}</title>`,
    '<meta name="robots" content="noindex" />',
    '<meta name="twitter:card" content="summary_large_image" />',
    ...Object.entries(properties).map(
      ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}" />`,
    ),
  ];
  if (meeting)
    tags.push(`<meta name="${PREVIEW_TAG}" content="${escapeHtml(JSON.stringify(meetingPreview.parse(meeting)))}" />`);
  // Something to read while the script arrives, during which the browser also finds its fonts.
  const opening = meeting ? `<p class="opening"><b>${escapeHtml(title)}</b><br />${escapeHtml(description)}</p>` : '';
  // Functions, since a title may hold "$&".
  return page
    .replace(/<title>[^<]*<\/title>/, () => tags.join('\n'))
    .replace('<div id="root">', (root) => root + opening);
}

/** A meeting's link: the web app's page, with the tags from which a messenger draws its preview. */
export async function linkPage(
  app: FastifyInstance,
  { origin }: Platform,
  webDir: string,
  lookUpCode: LookUpCode,
): Promise<void> {
  /** Whatever is wrong with the code, or with how many were tried, the page is served, and the app explains. */
  const meetingAt = (path: string, request: FastifyRequest) =>
    lookUpCode(path, request).catch((error: unknown) => {
      if (error instanceof Refusal) return undefined;
      throw error;
    });

  app.get<{ Params: { '*': string } }>('/j/*', async (request, reply) => {
    // Read each time, since a new build renames the scripts.
    const page = await readFile(join(webDir, 'index.html'), 'utf8').catch(() => undefined);
    if (page === undefined) throw new Refusal('not_found');
    const meeting = await meetingAt(`/j/${request.params['*']}`, request);
    return reply
      .headers({ 'cache-control': 'no-cache', 'x-robots-tag': 'noindex' })
      .type('text/html; charset=utf-8')
      .send(withPreview(page, meeting && isOpen(meeting) ? meeting : undefined, origin()));
  });

  const picture = await readFile(new URL('link-preview.png', import.meta.url));
  app.get(PICTURE.path, (_request, reply) =>
    reply
      .headers({ 'cache-control': 'public, max-age=86400', 'cross-origin-resource-policy': 'cross-origin' })
      .type('image/png')
      .send(picture),
  );
}
