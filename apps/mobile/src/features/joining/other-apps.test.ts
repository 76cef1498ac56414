import { expect, it } from 'vitest';
import { browserLink, installedAppLink, isBuiltInBrowser } from './other-apps';

const SERVER = 'https://meet.example.com:8443';
const LINK = `${SERVER}/j/ABCDEFGHJ`;
const INTENT = 'intent://meet.example.com:8443/j/ABCDEFGHJ#Intent;scheme=https;action=android.intent.action.VIEW;end';
const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';
const WEBVIEW = 'Mozilla/5.0 (Linux; Android 14; Pixel 8; wv) AppleWebKit/537.36 Chrome/126.0 Mobile Safari/537.36';
const SAFARI = `${IPHONE} Version/17.5 Safari/604.1`;
const CHROME = WEBVIEW.replace('; wv', '');
const DESKTOP = 'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 Chrome/126.0 Safari/537.36';

it.each([
  ['LINE on an iPhone', `${IPHONE} Safari Line/14.9.0`, `${LINK}?openExternalBrowser=1`],
  ['LINE on Android', `${WEBVIEW} Line/14.9.0/IAB`, `${LINK}?openExternalBrowser=1`],
  ['KakaoTalk', `${IPHONE} KAKAOTALK 10.8.0`, `kakaotalk://web/openExternal?url=${encodeURIComponent(LINK)}`],
  ['LinkedIn on Android', `${WEBVIEW} [LinkedInApp]`, INTENT],
  ['LinkedIn on an iPhone', `${IPHONE} [LinkedInApp]`, undefined],
  ['WeChat', `${WEBVIEW} MicroMessenger/8.0.49`, undefined],
  ['an unknown app on Android', WEBVIEW, INTENT],
  ['an unknown app on an iPhone', IPHONE, undefined],
])('knows the way out of %s', (_, userAgent, way) => {
  expect(isBuiltInBrowser(userAgent)).toBe(true);
  expect(browserLink(userAgent, SERVER, 'ABCDEFGHJ')).toBe(way);
});

it('takes no real browser for a built-in one', () => {
  expect([SAFARI, CHROME, DESKTOP].filter(isBuiltInBrowser)).toEqual([]);
});

it('offers the installed app on phones only, naming the server', () => {
  const links = [SAFARI, CHROME, DESKTOP].map((userAgent) => installedAppLink(userAgent, SERVER, 'ABCDEFGHJ'));
  const link = `mvm://j/ABCDEFGHJ?server=${encodeURIComponent(SERVER)}`;
  expect(links).toEqual([link, link, undefined]);
});
