import { randomUUID } from 'node:crypto';
import { AxeBuilder } from '@axe-core/playwright';
import { type APIRequestContext, expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function openSignedIn(page: Page, session: object, path: string) {
  await page.goto('/');
  await page.evaluate((signedIn) => {
    const state = { session: { ...signedIn, server: location.origin } };
    localStorage.setItem('mvm.session', JSON.stringify({ state, version: 0 }));
  }, session);
  await page.goto(path);
}

/** A new account, driven through the API. */
export async function newHost(request: APIRequestContext) {
  const credentials = { username: `host-${randomUUID().slice(0, 8)}`, password: 'correct horse battery' };
  const session = await (await request.post('/auth/signup', { data: credentials })).json();

  async function send(method: string, path: string, data?: object) {
    const response = await request.fetch(path, { method, data, headers: { authorization: `Bearer ${session.token}` } });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  return {
    ...credentials,
    token: session.token as string,
    send,
    create: (settings = {}) =>
      send('POST', '/meetings', { title: 'Weekly sync', languages: ['en', 'ja'], autoAdmit: true, ...settings }),
    /** Opens a page of the app as this host, already signed in. */
    open: (page: Page, path = '/') => openSignedIn(page, session, path),
  };
}

/** From Home, through a new account, to Create meeting. */
export async function signUp(page: Page) {
  await page.goto('/');
  await button(page, 'New meeting').click();
  await button(page, 'New here? Create an account').click();
  await page.getByRole('textbox', { name: 'Username' }).fill(`host-${randomUUID().slice(0, 8)}`);
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await button(page, 'Create account').click();
}

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** By WCAG 2.2 AA, or by the one rule given. */
export async function expectAccessible(page: Page, rule?: string) {
  // Contrast can't be judged in the middle of a fade.
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  // The usual mode opens another page for every run, to reach frames from other origins.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], iframes: false });
  const { violations } = await (rule ? axe.withRules(rule) : axe.withTags(WCAG)).analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
