// Fetches LiveKit, or the models that the JSON argument names, ahead of the server.
import { type ModelSettings, prepareModels } from '@mvm/captions';
import { runToExit } from '../../apps/server/src/cli/exit.ts';
import { obtainLiveKit } from '../../apps/server/src/media/livekit/obtain.ts';

const [, , models] = process.argv;
await runToExit(() => (models ? prepareModels(JSON.parse(models) as ModelSettings) : obtainLiveKit()));
