import { queryClient } from '@/services/query-client';
import { destinationOf } from './destination';
import { previewQuery } from './preview';

/** A round trip on a fair network. Beyond it, the form is drawn without the meeting. */
const PATIENCE_MS = 200;

const to = destinationOf(location.pathname.startsWith('/j/') ? location.pathname : '', location.origin);

/** Asks about the link's meeting as the page starts. A short wait for the answer costs less than drawing Join twice. */
export const openingLinkLookedUp: Promise<unknown> =
  to.kind === 'meeting'
    ? Promise.race([
        queryClient.query(previewQuery(to)).catch(() => undefined),
        new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
      ])
    : Promise.resolve();
