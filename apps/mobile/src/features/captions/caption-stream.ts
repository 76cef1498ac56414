import type { CallApi, Stream } from '@/features/call/state/ports';
import type { CaptionLog } from './caption-log';

export const captionStream = (log: CaptionLog, api: CallApi): Stream => ({
  handlers: {
    'caption.partial': (line) => log.partial(line),
    'caption.final': (line, cursor) => log.final(line, cursor),
    'caption.drop': (lineId) => log.drop(lineId),
  },
  catchUp: (seat) => log.catchUp((cursor) => api.captionsAfter(seat, cursor)),
  interrupt: () => log.interrupt(),
});
