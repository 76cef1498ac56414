// Each turns one kind of setting's text into its value, or says what it should look like.
import { resolve } from 'node:path';
import { readS3Url } from './file-store/s3-url.ts';
import { type Range, readRange } from './network.ts';

/** A setting that can't be used. Its message never repeats the value, which may hold a password. */
export class BadSetting extends Error {}

export function refuse(reason: string): never {
  throw new BadSetting(reason);
}

export const wholeNumber = (least: number, most: number) => (text: string) =>
  /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most
    ? Number(text)
    : refuse(`must be a whole number from ${least} to ${most}.`);

export const oneOf =
  <const Choice extends string>(...choices: Choice[]) =>
  (text: string) =>
    choices.find((choice) => choice === text) ?? refuse(`must be one of: ${choices.join(', ')}.`);

export const onOrOff = (text: string) => ['1', 'true'].includes(oneOf('1', 'true', '0', 'false')(text));
export const path = (text: string) => resolve(text);

export function httpsOrigin(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url?.protocol === 'https:' && url.href === `${url.origin}/`) return url.origin;
  return refuse('must be an https address with no path, such as https://meet.example.org.');
}

const ESCAPE_HINT = 'In SECRET, write / as %2F, ? as %3F, # as %23 and % as %25.';

/** An @ after the host shows that part of a password was taken for the address, which messages would then repeat. */
export function postgresUrl(text: string): string {
  if (URL.canParse(text) && /^postgres(ql)?:\/\/[^/?#]*\/[^/?#@]+(\?[^#@]*)?$/.test(text)) return text;
  return refuse(`must look like postgres://USER:SECRET@db.example.org/mvm. ${ESCAPE_HINT}`);
}

export function s3Url(text: string): string {
  try {
    readS3Url(text);
    return text;
  } catch {
    return refuse(`must look like https://KEY:SECRET@s3.example.org/bucket?region=eu-west-1. ${ESCAPE_HINT}`);
  }
}

export function redisUrl(text: string): string {
  if (URL.canParse(text) && /^rediss?:\/\/[^/?#]+(\/\d*)?$/.test(text)) return text;
  return refuse(`must look like redis://:SECRET@10.0.0.5:6379. ${ESCAPE_HINT}`);
}

/** LiveKit's own pages give it as a WebSocket address. */
export function livekitUrl(text: string): string {
  if (URL.canParse(text) && /^(http|ws)s?:\/\/[^/?#@]+\/?$/.test(text))
    return new URL(text).origin.replace(/^ws/, 'http');
  return refuse('must look like http://10.0.0.6:7880, with no path.');
}

export const like = (pattern: RegExp, example: string) => (text: string) =>
  pattern.test(text) ? text : refuse(`must look like ${example}.`);

/** Android takes only upper case with colons, which is not how every tool prints them. */
export function fingerprints(text: string): string[] {
  return text.split(',').map((fingerprint) => {
    const digits = fingerprint.trim().replaceAll(':', '').toUpperCase();
    if (!/^[0-9A-F]{64}$/.test(digits)) refuse('must be SHA-256 fingerprints of 32 bytes in hex, with commas between.');
    return digits.replace(/..(?!$)/g, '$&:');
  });
}

/** The widest private network. With a wider range, strangers could name their own addresses. */
const WIDEST_PREFIX_BITS = 8;

export function proxyRanges(text: string): Range[] {
  return text.split(',').map((entry) => {
    const range = readRange(entry.trim());
    if (!range) refuse('must be IPv4 addresses or ranges with commas between, such as 10.0.0.5,10.0.1.0/24.');
    return range[1] >= WIDEST_PREFIX_BITS ? range : refuse("is too wide. List only your proxies' addresses.");
  });
}
