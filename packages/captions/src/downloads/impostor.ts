import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const HEAD_BYTES = 1024;

/** What mirrors, sign-in pages and clones without Git LFS give in a file's place. No model's file begins like these. */
const IMPOSTORS = [
  { name: 'a web page', start: /^\s*<[!?a-z]|^[^{[]*<(html|head|title|body|script|h1)\b/i },
  { name: 'a Git LFS pointer', start: /^version https:\/\/git-lfs\./ },
  { name: 'an error message', start: /^\s*\{\s*"(error|errors|detail|message|msg|code|status)"\s*:/i },
  { name: 'an empty file', start: /^$/ },
];

/** What a file that begins with these bytes is, if it is not a model's or a program's. */
export function impostorIn(bytes: Uint8Array): string | undefined {
  const head = bytes.subarray(0, HEAD_BYTES);
  // A binary file may begin with any character, but it holds zeros too.
  if (head.includes(0)) return undefined;
  const text = new TextDecoder().decode(head);
  return IMPOSTORS.find(({ start }) => start.test(text))?.name;
}

export const impostorAt = async (path: string): Promise<string | undefined> =>
  impostorIn(await buffer(createReadStream(path, { end: HEAD_BYTES })));
