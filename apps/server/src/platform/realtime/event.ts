import { Refusal } from '@mvm/protocol';
import type { Acknowledgement, ClientEventName, ClientEventPayload, Participant } from '@mvm/protocol';
import { EVENT_SCHEMAS } from '@mvm/protocol/schemas';
import type { z } from 'zod';
import type { Platform } from '../platform.ts';
import { asRefusal, parseInput } from '../refusals.ts';
import { eventAllowance } from './allowance.ts';
import { oweAnswer, type SeatSocket, type Sockets } from './sockets.ts';

/** Who may send an event. */
const SENDERS = {
  /** Those who wait, too. */
  seated: () => true,
  joined: ({ status }: Participant) => status === 'joined',
  host: ({ role }: Participant) => role === 'host',
};

/** Handles one of the protocol's events. The handler runs in the meeting's turn, for the stated sender, with checked input. */
export type AddEvent = <Name extends ClientEventName>(
  name: Name,
  sender: keyof typeof SENDERS,
  handle: (sender: Participant, payload: ClientEventPayload<Name>) => Promise<unknown>,
) => void;

type Handler = (sender: Participant, payload: unknown) => Promise<unknown>;

export function createEventRouter(
  { chores, clock, inTurn, log }: Platform,
  io: Sockets,
  findParticipant: (id: string) => Promise<Participant | undefined>,
): AddEvent {
  const handlers = new Map<unknown, Handler>();

  async function dispatch({ data }: SeatSocket, name: unknown, payload: unknown): Promise<Acknowledgement> {
    try {
      const handle = handlers.get(name);
      if (!handle) throw new Refusal('not_found');
      await inTurn(data.meetingId, async () => {
        // Read afresh, since the sender's standing may have changed while the event waited.
        const sender = await findParticipant(data.participantId);
        if (!sender || data.dismissed) throw new Refusal('forbidden');
        await handle(sender, payload);
      });
      return { ok: true };
    } catch (error) {
      return { ok: false, ...asRefusal(error, log).body };
    }
  }

  io.on('connection', (socket) => {
    const isAllowed = eventAllowance(clock);
    socket.onAny((name: unknown, ...rest: unknown[]) => {
      const acknowledge =
        typeof rest.at(-1) === 'function' ? (rest.pop() as (result: Acknowledgement) => void) : undefined;
      if (!isAllowed()) {
        acknowledge?.({ ok: false, ...new Refusal('rate_limited').body });
        return;
      }
      const answered = chores.run('answer an event', async () => {
        const result = await dispatch(socket, name, rest[0] ?? {});
        acknowledge?.(result);
      });
      oweAnswer(socket, answered);
    });
  });

  return (name, allowed, handle) => {
    const schema: z.ZodType = EVENT_SCHEMAS[name];
    handlers.set(name, (sender, payload) => {
      if (!SENDERS[allowed](sender)) throw new Refusal('forbidden');
      return handle(sender, parseInput(schema, payload) as ClientEventPayload<typeof name>);
    });
  };
}
