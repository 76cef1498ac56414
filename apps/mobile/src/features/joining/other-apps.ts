import { meetingLink } from '@mvm/protocol';
import { toAppLink } from './app-link';

/** Messengers' and social apps' own browsers: by name, by Android's WebView mark, or as an iPhone that isn't Safari. */
const BUILT_IN =
  /\b(Line|MicroMessenger|KAKAOTALK|LinkedInApp|FBAN|FBAV|Instagram)\b|; wv\)|\((iPhone|iPad);(?!.*Safari)/;

/** Only tells a refusal by the surrounding app from one by the person. Whether capture works is always tried. */
export const isBuiltInBrowser = (userAgent: string): boolean => BUILT_IN.test(userAgent);

/** An address that takes a link from a messenger's browser to the phone's own, where the messenger has one. */
export function outsideLink(userAgent: string, link: string): string | undefined {
  if (/\bLine\//.test(userAgent)) return `${link}${link.includes('?') ? '&' : '?'}openExternalBrowser=1`;
  if (userAgent.includes('KAKAOTALK')) return `kakaotalk://web/openExternal?url=${encodeURIComponent(link)}`;
  // WeChat follows no link to another app.
  if (!userAgent.includes('Android') || userAgent.includes('MicroMessenger')) return undefined;
  const [scheme, rest] = link.split('://') as [string, string];
  return `intent://${rest}#Intent;scheme=${scheme};action=android.intent.action.VIEW;end`;
}

export const browserLink = (userAgent: string, server: string, code: string): string | undefined =>
  outsideLink(userAgent, meetingLink(server, code));

/** On a phone, the address that opens the installed app. An `https` link to the page's own host never would. */
export function installedAppLink(userAgent: string, server: string, code: string): string | undefined {
  const canFollow = /Android|iPhone|iPad/.test(userAgent) && !userAgent.includes('MicroMessenger');
  return canFollow ? toAppLink(meetingLink(server, code)) : undefined;
}
