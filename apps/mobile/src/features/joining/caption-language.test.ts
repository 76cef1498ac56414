import { beforeEach, expect, it, vi } from 'vitest';
import { usePreferences } from '@/state/preferences';
import { missingLanguage, rememberCaptionLanguage, suggestCaptionLanguage } from './caption-language';

const device = vi.hoisted(() => ({ tags: [] as string[] }));
vi.mock('@/utils/device-tags', () => ({ deviceTags: () => device.tags }));
vi.mock('@/services/storage', async () => ({
  deviceStorage: (await import('@/services/storage/key-value-store')).memoryStore(),
}));

beforeEach(() => void usePreferences.setState({}, true));

it.each([
  [['pt-BR'], 'en', 'pt'],
  [['hi-IN'], 'en', 'hi'],
  [['de-DE'], 'en', 'de'],
  [['fi-FI'], 'en', undefined],
  [['ko-KR', 'ja-JP'], 'ja', 'ko'],
  [['ja-JP', 'en-US'], 'ja', undefined],
])('a phone set to %j reads %s in a Japanese and English meeting', (tags, suggested, missing) => {
  device.tags = tags;
  expect([suggestCaptionLanguage(['ja', 'en']), missingLanguage(['ja', 'en'])]).toEqual([suggested, missing]);
});

it('repeats a pick made for want of one’s own language only where that is lacking', () => {
  device.tags = ['ja-JP', 'en-US'];
  rememberCaptionLanguage('zh', ['en', 'zh']);
  expect(suggestCaptionLanguage(['zh', 'ja'])).toBe('ja');
  expect(suggestCaptionLanguage(['en', 'zh'])).toBe('zh');
});

it('keeps a pick that was made over one’s own language', () => {
  device.tags = ['ja-JP'];
  rememberCaptionLanguage('en', ['ja', 'en']);
  expect(suggestCaptionLanguage(['ko', 'ja', 'en'])).toBe('en');
});

it('takes a pick that the first release stored for a second choice', () => {
  device.tags = ['ja-JP'];
  usePreferences.setState({ captionLanguage: 'ko' });
  expect([suggestCaptionLanguage(['ko', 'ja']), suggestCaptionLanguage(['en', 'ko'])]).toEqual(['ja', 'ko']);
});
