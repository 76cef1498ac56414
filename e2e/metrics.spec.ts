import { clipPath, readAll } from '@mvm/captions/testing';
import { ROOMS_JOINED_AHEAD } from '../apps/server/src/captions/jobs.ts';
import { tryPort } from '../apps/server/src/media/livekit/ports.ts';
import { apiAt } from '../bench/api.ts';
import { holdMeeting } from '../bench/captions/meeting.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ settings: { MVM_METRICS_PORT: String(await tryPort('tcp', '127.0.0.1')) } });

test('real speech on a busy server shows in the operator’s metrics', async ({ server, settings }) => {
  // So the captioner joins the next room only when its speaker comes.
  for (let i = 0; i < ROOMS_JOINED_AHEAD; i++) await apiAt(server.url).liveMeeting('Silent', ['en']);
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const { microphone } = await meeting.addSpeaker();
  const scrape = async () => (await fetch(`http://127.0.0.1:${settings.MVM_METRICS_PORT}/metrics`)).text();

  await expect(async () => {
    microphone.play(await readAll(clipPath('en.wav')));
    await expect.poll(scrape, { timeout: 15_000 }).toContain('mvm_caption_delay_seconds_count{stage="translated"}');
  }).toPass({ timeout: 60_000 });
  await expect.poll(scrape).toContain(`mvm_captioned_meetings{status="ready"} ${ROOMS_JOINED_AHEAD + 1}`);
  await expect.poll(scrape).toContain('mvm_caption_queue_depth{urgency="final"} 0');
  await meeting.close();
});
