/** Crockford's base 32: no I, L, O or U. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 9;

export type CodeSearch =
  /** `server` is the origin of the link that held the code, if a link did. */
  { found: 'one'; code: string; server?: string } | { found: 'none' } | { found: 'several' };

export const formatCode = (code: string): string => code.replace(/(.{3})(?=.)/g, '$1-');
export const meetingLink = (origin: string, code: string): string => `${origin}/j/${code}`;

const SYMBOL = '[0-9A-TV-Z]';
const GROUP = `${SYMBOL}{3}`;
const EDGE = '[^0-9A-Za-z]';
const WHOLE_CODE = new RegExp(`^${SYMBOL}{${CODE_LENGTH}}$`, 'i');
const LINK = new RegExp(`(https?://[\\w.:[\\]-]{1,260})?/j/(${GROUP}-?${GROUP}-?${GROUP})(?=${EDGE}|$)`, 'gi');
/** Ways in which a code stands in running text, the surest first. Lower-case words, like "wednesday", are not among them. */
const IN_TEXT = [
  new RegExp(`(?:^|[^0-9A-Z-])(${GROUP} ?- ?${GROUP} ?- ?${GROUP})(?=[^0-9A-Z-]|$)`, 'gi'),
  new RegExp(`(?:^|${EDGE})(${GROUP} ?${GROUP} ?${GROUP})(?=${EDGE}|$)`, 'g'),
  new RegExp(`(?:^|${EDGE})((?=[A-Z]{0,8}\\d)${SYMBOL}{${CODE_LENGTH}})(?=${EDGE}|$)`, 'gi'),
];

/** Cyrillic and Greek letters, above the Latin ones that they look like. */
const FOREIGN = 'АВЕКМНОРСТХУΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const AS_LATIN = 'ABEKMHOPCTXYABEZHIKMNOPTYX';

function plain(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[\u0370-\u04ff]/g, (letter) => AS_LATIN[FOREIGN.indexOf(letter.toUpperCase())] ?? letter);
}

/** Undoes mail filters, which put a link into a query: percent-encoded, perhaps twice, or in Proofpoint's way. */
function unwrap(text: string): string {
  return text
    .replace(/\bu=(https?)-3A__([^&\s]+)/g, (_, scheme: string, rest: string) => {
      return `${scheme}://${rest.replaceAll('_', '/').replaceAll('-', '%')}`;
    })
    .replace(/%(?:25)*([2-7][0-9A-F])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

const withoutSeparators = (text: string) => text.replace(/[\s\-_.,・、。"'「」]/g, '');
const canonical = (text: string) => withoutSeparators(text).toUpperCase().replace(/[IL]/g, '1').replaceAll('O', '0');

function single(matches: { code: string; server?: string }[]): CodeSearch {
  const [first] = matches;
  if (!first) return { found: 'none' };
  return matches.every(({ code }) => code === first.code) ? { found: 'one', ...first } : { found: 'several' };
}

/** Finds the meeting code in whatever someone typed or pasted: a code, a link or a whole invitation. */
export function findCode(pasted: string): CodeSearch {
  const text = plain(pasted);
  if (WHOLE_CODE.test(withoutSeparators(text))) return { found: 'one', code: canonical(text) };

  const links = [...unwrap(text).matchAll(LINK)].map(([, server, code = '']) => ({
    code: canonical(code),
    ...(server && { server: server.toLowerCase() }),
  }));
  if (links.length > 0) return single(links);

  for (const pattern of IN_TEXT) {
    const matches = [...text.matchAll(pattern)].map(([, code = '']) => ({ code: canonical(code) }));
    if (matches.length > 0) return single(matches);
  }
  return { found: 'none' };
}

/** The `meta` tag in which a link's page may hold its meeting's preview, as JSON. */
export const PREVIEW_TAG = 'meeting-preview';
