import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type APIRequestContext, expect, type Page, test } from '@playwright/test';
import { ROOT } from '../../scripts/setup/run.ts';
import { openLink } from '../support/call.ts';
import { composer, say } from '../support/chat.ts';
import { button, newHost, shown } from '../support/hosting.ts';
import type { PersonOptions } from '../support/person.ts';
import { pdfOf } from '../support/sample-files.ts';
import { saying } from '../support/speech.ts';
import { drawnCamera } from './drawn-camera.ts';

/** The interface's words in one language, by `catalogue:key`. */
function wordsIn(language: string): (key: string) => string {
  const folder = join(ROOT, 'apps/mobile/src/config/locales', language);
  const entries = readdirSync(folder).flatMap((file) =>
    Object.entries(JSON.parse(readFileSync(join(folder, file), 'utf8'))).map(([key, text]) => [
      `${file.replace('.json', '')}:${key}`,
      text,
    ]),
  );
  const words = Object.fromEntries(entries);
  return (key) => {
    if (!(key in words)) throw new Error(`No catalogue in "${language}" has ${key}.`);
    return words[key];
  };
}

interface Tour {
  language: string;
  /** For pictures: with faces and at a phone's resolution, both of which take time. */
  forShow?: boolean;
  request: APIRequestContext;
  openPerson: (options?: PersonOptions) => Promise<Page>;
  /** Called once each screen is showing. */
  visit: (page: Page, screen: string) => Promise<void>;
}

/** Takes one person through every screen, first as a guest and then as the host of a real call. */
export async function tour({ language, forShow, request, openPerson, visit }: Tour) {
  const word = wordsIn(language);
  const other = language === 'ja' ? 'en' : 'ja';
  const person = async (figure: number, options: PersonOptions) =>
    openPerson({ ...options, ...(forShow && { deviceScaleFactor: 2, ...(await drawnCamera(figure)) }) });
  const [guest, page] = await Promise.all([
    person(0, await saying(`${other}.wav`, forShow ? 3 : 1)),
    person(1, { locale: language, ...(await saying(other === 'ja' ? 'en.wav' : 'ja.wav', 600)) }),
  ]);
  const tap = (key: string) => button(page, word(key)).click();
  const see = (screen: string, key: string) =>
    test.step(screen, async () => {
      await expect(shown(page, word(key)).first()).toBeVisible();
      await visit(page, screen);
    });

  const host = await newHost(request);
  const languages = [...new Set(['en', 'ja', language, 'zh'])].slice(0, 3);
  const later = await host.create({ title: 'Spring catalogue', languages, startAt: '2099-03-02T09:00:00Z' });
  const { id, code } = await host.create({ title: 'Autumn prices', languages });

  await page.goto('/');
  await see('home-signed-out', 'app:home.join');
  await tap('app:home.new');
  await see('sign-in', 'app:account.why');
  await page.goto('/app/join');
  await see('join', 'app:join.codeHint');
  await page.goto(`/j/${later.code}`);
  await page.getByLabel(word('app:join.name')).fill('Guest');
  await see('join-by-link', 'app:join.captionLanguage');
  await tap('app:join.continue');
  await see('pre-join', 'call:prejoin.listen');
  await tap('app:join.read');
  await see('waiting', 'call:waiting.start');
  await tap('call:leave.leave');

  await host.open(page);
  await expect(shown(page, 'Autumn prices')).toBeVisible();
  await see('home', 'app:home.yours');
  await tap('app:settings.title');
  await see('settings', 'app:settings.theme');
  await page.goto('/app/new');
  await see('create-meeting', 'app:meetingForm.languages');
  await page.getByLabel(word('languages:picker.search')).fill('t');
  await page.getByRole('checkbox', { name: 'Tiếng Việt' }).scrollIntoViewIfNeeded();
  await see('language-picker', 'languages:picker.heardPoorly');
  for (const [screen, path, key] of [
    ['change-password', 'account/password', 'app:account.currentPassword'],
    ['delete-account', 'account/delete', 'app:account.deleteConfirm'],
    ['request-language', 'request-language', 'app:languageRequest.send'],
    ['terms', `meetings/${id}/terms`, 'terms:terms.label'],
    ['meeting-detail', `meetings/${id}`, 'app:detail.start'],
  ]) {
    await page.goto(`/app/${path}`);
    await see(screen, key);
  }
  await tap('app:invitation.qr');
  await visit(page, 'qr-code');
  await tap('app:common.close');

  await Promise.all([tap('app:detail.start'), openLink(guest, code, 'Guest')]);
  await page.getByLabel(word('app:join.name')).fill('Host');
  await tap('call:prejoin.join');
  await see('meeting-alone', 'call:invite.alone');
  await button(guest, 'Join now').click();
  const translated = page.getByTestId('caption-strip').filter({ hasText: 'Guest' }).getByTestId('caption-original');
  await expect(translated.first()).toContainText(/ですね|too high/, { timeout: 60_000 });
  await see('meeting', 'call:status.live');
  await tap('call:subtitles.title');
  await expect(page.getByTestId('transcript')).toContainText(/ですね|too high/);
  await button(guest, 'Turn off microphone').click();
  if (!forShow) await Promise.all([guest, page].map((each) => button(each, 'Turn off camera').click()));
  await visit(page, 'subtitles');
  await tap('captions:options.title');
  await see('caption-options', 'captions:options.size');
  await tap('app:common.close');

  await tap('call:toolbar.chat');
  await button(guest, 'Chat').click();
  await say(guest, other === 'ja' ? '明日、資料を送ります。' : 'I will send the documents tomorrow.');
  await say(page, 'OK');
  await composer(page).blur();
  await see('chat', 'chat:message.you');
  await tap('call:toolbar.files');
  await see('files-empty', 'files:files.empty');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('files:files.upload')]);
  await chooser.setFiles({ name: 'Price list.pdf', mimeType: 'application/pdf', buffer: pdfOf(['価格表', '納期']) });
  await see('files', 'files:present.start');
  await tap('files:files.note');
  await page.locator('[contenteditable=true]').fill('Send the samples by Friday.');
  await see('note', 'note:note.title');
  await tap('note:note.close');
  await shown(page, word('files:present.start')).click();
  await expect(page.getByTestId('presented-file').locator('iframe').contentFrame().locator('canvas')).toHaveText(
    '価格表',
  );
  await visit(page, 'presenting');
  await tap('call:people.title');
  await see('participants', 'call:people.makePresenter');
  await tap('call:people.title');
  await tap('controls:more.title');
  await see('more', 'controls:projector.title');
  await tap('controls:projector.title');
  await expect(page.getByTestId('projector')).toBeVisible();
  await visit(page, 'projector');
  await tap('controls:projector.close');

  await tap('call:leave.leave');
  await see('leave', 'call:leave.title');
  await tap('call:leave.endForAll');
  await see('meeting-ended', 'captions:ended.duration');
  await page.goto(`/app/meetings/${id}`);
  await see('meeting-detail-ended', 'records:kind.transcript');
  await tap('records:kind.transcript');
  await expect(shown(page, /ですね|too high/).first()).toBeVisible();
  await visit(page, 'kept-transcript');
  await tap('app:common.back');
  await tap('records:kind.shared');
  await see('kept-note-and-files', 'note:kept.save');
  await tap('app:common.back');
  await tap('app:again.title');
  await see('meet-again', 'app:again.intro');
  await page.goto('/');
  await expect(shown(page, 'Spring catalogue')).toBeVisible();
  await page.context().setOffline(true);
  await see('home-offline', 'app:home.offline');
}
