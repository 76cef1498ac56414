import { mkdirSync, readdirSync, rmSync, symlinkSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { cachePath } from '@mvm/captions';
import { expect, test } from '@playwright/test';
import { apiAt } from '../../bench/api.ts';
import { testTranslator } from '../../scripts/test-translator-file.ts';
import { pidOf } from '../support/processes.ts';
import { startServer } from '../support/server.ts';
import { CLOSELY, IS_LONG_RUN } from './timing.ts';

/** A link that a test can put in place and take away. */
const linkTo = (target: string, folder: string, path = join(folder, basename(target))) => ({
  path,
  put: () => symlinkSync(target, path),
  take: () => unlinkSync(path),
});

if (IS_LONG_RUN) {
  test('models that can’t be loaded, at the start or after a crash, are taken up once they can', async () => {
    test.slow();
    const folder = test.info().outputPath();
    const cache = join(folder, basename(cachePath()));
    mkdirSync(cache);
    for (const name of readdirSync(cachePath())) if (name !== 'models') linkTo(cachePath(name), cache).put();
    const files = {
      recogniser: linkTo(cachePath('models'), cache),
      translator: linkTo(await testTranslator(), folder),
    };
    const server = await startServer({
      XDG_CACHE_HOME: folder,
      HF_ENDPOINT: 'nowhere',
      MVM_RECOGNIZER: 'small',
      MVM_TRANSLATOR: files.translator.path,
    });
    const api = apiAt(server.url);
    const { socket, snapshot } = await api.enter((await api.liveMeeting('Late', ['en', 'ja'])).code, 'Yuki');
    let status = snapshot.captionStatus;
    socket.on('caption.status', (next) => (status = next));
    const expectStatus = (wanted) => expect.poll(() => status, CLOSELY).toBe(wanted);

    try {
      await expectStatus('unavailable');
      // The failed download has left its empty folders.
      rmSync(files.recogniser.path, { recursive: true, force: true });
      files.recogniser.put();
      await expectStatus('english_only');
      files.translator.put();
      await expectStatus('ready');

      for (const [part, without] of Object.entries({ recogniser: 'unavailable', translator: 'english_only' })) {
        files[part].take();
        process.kill(pidOf(server, part), 'SIGKILL');
        await expectStatus(without);
        files[part].put();
        await expectStatus('ready');
      }
    } finally {
      socket.close();
      await server.stop();
    }
  });
}
