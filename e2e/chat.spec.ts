import { joinToRead } from './support/call.ts';
import { composer, messages, say } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { button, newHost } from './support/hosting.ts';

async function liveMeeting(request) {
  const account = await newHost(request);
  const meeting = await account.create();
  await account.send('POST', `/meetings/${meeting.id}/start`);
  return meeting;
}

test('two people chat, each reading the other translated, and nothing typed is lost @models', async ({
  request,
  openPerson,
}) => {
  const { code } = await liveMeeting(request);
  const [sam, yuki] = await Promise.all([openPerson(), openPerson({ locale: 'ja-JP' })]);

  await test.step('a message is counted as unread, and its markup stays text', async () => {
    await joinToRead(sam, code, 'Sam');
    await yuki.goto(`/j/${code}`);
    await yuki.getByRole('textbox').fill('ゆき');
    await yuki.keyboard.press('Enter');
    await button(yuki, '今すぐ参加').click();
    await button(yuki, 'チャット').click();
    await expect(yuki.getByText('まだメッセージはありません')).toBeVisible();

    const markup = '<img src=x onerror="alert(1)"> <b>1</b>';
    await say(yuki, markup);
    await button(sam, 'Chat, 1 unread').click();
    await expect(sam.getByTestId('chat-text')).toHaveText(markup);
    await expect(messages(sam)).toContainText('ゆき');
    await expect(button(sam, 'Chat')).toBeVisible();
  });

  await test.step('the Enter that confirms a conversion sends nothing, and Japanese arrives with its English', async () => {
    const keyboard = await yuki.context().newCDPSession(yuki);
    await keyboard.send('Input.imeSetComposition', { text: 'きょう', selectionStart: 3, selectionEnd: 3 });
    await keyboard.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
    await keyboard.send('Input.insertText', { text: '今日はいい天気ですね。' });
    await expect(composer(yuki)).toHaveValue('今日はいい天気ですね。');
    await expect(messages(yuki)).toHaveCount(1);
    await button(yuki, '送信').click();

    const message = messages(sam).filter({ hasText: '今日はいい天気ですね。' });
    await expect(message.getByTestId('chat-text')).toHaveAttribute('lang', 'ja');
    await expect(message.getByTestId('chat-translation')).toHaveText(/weather|nice|good/i, { timeout: 60_000 });
  });

  await test.step('two lines stay two lines in Japanese', async () => {
    await composer(sam).fill('The price is a little too high.');
    await sam.keyboard.press('Shift+Enter');
    await sam.keyboard.type('Thank you.');
    await sam.keyboard.press('Enter');
    const translation = messages(yuki).filter({ hasText: 'too high' }).getByTestId('chat-translation');
    await expect(translation).toHaveText(/^.*高.*\n.+$/, { timeout: 60_000, useInnerText: true });
    await expect(translation).toHaveAttribute('lang', 'ja');
  });

  await test.step('too long a message is held back, and a draft outlasts the pane and a reload', async () => {
    await say(sam, 'a'.repeat(2001));
    await expect(sam.getByText('Use at most 2000 characters')).toBeVisible();
    await expect(button(sam, 'Send')).toBeDisabled();
    await composer(sam).fill('Half a thought');
    await button(sam, 'Close chat').click();
    await button(sam, 'Chat').click();
    await expect(composer(sam)).toHaveValue('Half a thought');

    sam.on('dialog', (dialog) => dialog.accept());
    await sam.reload();
    await button(sam, 'Chat').click();
    await expect(composer(sam)).toHaveValue('Half a thought');
    await expect(messages(sam)).toHaveCount(3);
  });
});

test('5,000 messages open at the newest, and someone who reads back keeps their place', async ({
  request,
  openPerson,
}) => {
  const { code } = await liveMeeting(request);
  const [reader, writer] = await Promise.all([openPerson(), openPerson()]);
  // The history is scripted, since sending it would take a minute. It comes before all that is really sent.
  const history = Array.from({ length: 5000 }, (_, index) => ({
    id: `${index}`,
    senderParticipantId: 'gone',
    text: `Item ${index + 1}.${' More words.'.repeat(index % 7)}`,
    sentAt: new Date().toISOString(),
    status: 'sent',
    position: index - 5000,
    translations: {},
  }));
  await reader.route(/\/chat\?/, (route) => route.fulfill({ json: { messages: history, cursor: 0, more: false } }));
  await Promise.all([joinToRead(reader, code, 'Sam'), joinToRead(writer, code, 'Yuki')]);
  await Promise.all([reader, writer].map((page) => button(page, 'Chat').click()));

  await expect(reader.getByText('Item 5000.')).toBeInViewport();
  expect(await messages(reader).count()).toBeLessThan(50);
  await say(writer, '101');
  await expect(messages(reader).getByText('101', { exact: true })).toBeInViewport();

  await reader.getByTestId('chat-list').hover();
  await reader.mouse.wheel(0, -600);
  await expect(button(reader, 'Newest messages')).toBeVisible();
  const earlier = reader.getByText('Item 4992.');
  await earlier.click({ trial: true });
  const place = await earlier.boundingBox();
  await say(writer, '102');
  await expect(button(reader, 'Chat, 1 unread')).toBeVisible();
  expect(await earlier.boundingBox()).toEqual(place);

  await button(reader, 'Newest messages').click();
  await expect(messages(reader).getByText('102', { exact: true })).toBeInViewport();
  await expect(button(reader, 'Chat')).toBeVisible();
});
