// Fetches LiveKit, or the models that the JSON argument names, ahead of the server.
import { constants, setPriority } from 'node:os';
import { type ModelSettings, prepareModels } from '@mvm/captions';
import { runToExit } from '../../apps/server/src/cli/exit.ts';
import { obtainLiveKit } from '../../apps/server/src/media/livekit/obtain.ts';

// The app's install uses one core and its build must wait for it, so compiling LiveKit gives way to both.
setPriority(constants.priority.PRIORITY_LOW);

const [, , models] = process.argv;
await runToExit(() => (models ? prepareModels(JSON.parse(models) as ModelSettings) : obtainLiveKit()));
