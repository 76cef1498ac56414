import { expectToSeeAndHear, hostMeeting, joinCall } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/hosting.ts';

/** Runs in the page. Chromium's fake camera stands for both, and the side that was asked for is noted. */
function twoCameras() {
  const { mediaDevices } = navigator;
  const [list, open] = [mediaDevices.enumerateDevices, mediaDevices.getUserMedia].map((own) => own.bind(mediaDevices));
  mediaDevices.enumerateDevices = async () => [...(await list()), { kind: 'videoinput', deviceId: 'b', label: 'Back' }];
  mediaDevices.getUserMedia = (wanted) => {
    if (wanted.video) window.facing = wanted.video.facingMode;
    return open(wanted);
  };
}

test('a guest flips their camera, and the host stops guests adding files and editing', async ({
  request,
  openPerson,
}) => {
  const { code, signIn } = await hostMeeting(request);
  const [host, guest] = await Promise.all([openPerson(), openPerson({ viewport: { width: 360, height: 740 } })]);
  await guest.addInitScript(twoCameras);
  await Promise.all([signIn(host).then(() => joinCall(host, code, 'Sam')), joinCall(guest, code, 'Aiko')]);
  await expectToSeeAndHear(host);

  await expect(button(guest, 'Leave')).toBeInViewport({ ratio: 1 });
  await button(guest, 'Flip camera').click();
  await expect.poll(() => guest.evaluate('window.facing')).toBe('environment');
  await expect(button(guest, 'Turn off camera')).toBeEnabled();
  await expectToSeeAndHear(host);

  await button(guest, 'Files').click();
  await expect(button(guest, 'Upload file')).toBeEnabled();
  await button(host, 'Participants').click();
  await host.getByRole('switch', { name: 'Let everyone add files' }).click();
  await expect(guest.getByText('Only the host and the presenter can upload files.')).toBeVisible();
  await button(guest, 'Shared note').click();
  await expect(guest.getByText('Only the host and the presenter can edit this note.')).toBeVisible();
  await expect(guest.locator('[contenteditable=true]')).toHaveCount(0);
});
