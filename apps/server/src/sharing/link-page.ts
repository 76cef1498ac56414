import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LANGUAGES, type Meeting, Refusal } from '@mvm/protocol';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { LookUpCode } from '../meetings/code-lookup.ts';
import type { Platform } from '../platform/platform.ts';

const PRODUCT = 'Multilingual Meeting';
const GENERAL = { title: PRODUCT, description: 'A video meeting with live translated captions. No account needed.' };
/** The size that messengers show as a large card. */
const PICTURE = { path: '/link-preview.png', width: 1200, height: 630 };

/** Messengers keep what they fetch, so only a meeting that lets in anyone with its link shows its title. */
function previewOf(meeting: Meeting | undefined): typeof GENERAL {
  if (!meeting?.autoAdmit || meeting.state === 'ended') return GENERAL;
  return { title: meeting.title, description: meeting.languages.map((code) => LANGUAGES[code].nativeName).join(' · ') };
}

function withPreview(page: string, { title, description }: typeof GENERAL, origin: string): string {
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
  // A function, since a title may hold "$&".
  return page.replace(/<title>[^<]*<\/title>/, () => tags.join('\n'));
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
      .send(withPreview(page, previewOf(meeting), origin()));
  });

  const picture = await readFile(new URL('link-preview.png', import.meta.url));
  app.get(PICTURE.path, (_request, reply) =>
    reply
      .headers({ 'cache-control': 'public, max-age=86400', 'cross-origin-resource-policy': 'cross-origin' })
      .type('image/png')
      .send(picture),
  );
}
