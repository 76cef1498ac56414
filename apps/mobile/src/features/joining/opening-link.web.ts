import { PREVIEW_TAG, type MeetingPreview } from '@mvm/protocol';
import { queryClient } from '@/services/query-client';
import { destinationOf } from './destination';
import { previewQuery } from './preview';

/** A round trip on a fair network. Beyond it, the form is drawn without the meeting. */
const PATIENCE_MS = 200;

const to = destinationOf(location.pathname.startsWith('/j/') ? location.pathname : '', location.origin);

/** An open meeting's page brings the answer along. One that Back has taken from the browser's cache may be old. */
function previewInPage(): MeetingPreview | undefined {
  const [visit] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const tag = document.querySelector<HTMLMetaElement>(`meta[name="${PREVIEW_TAG}"]`);
  return tag && visit?.type !== 'back_forward' ? (JSON.parse(tag.content) as MeetingPreview) : undefined;
}

queryClient.setQueryData(previewQuery(to).queryKey, previewInPage());

/** Otherwise it is asked for as the page starts. A short wait for the answer costs less than drawing Join twice. */
export const openingLinkLookedUp: Promise<unknown> =
  to.kind === 'meeting'
    ? Promise.race([
        queryClient.query(previewQuery(to)).catch(() => undefined),
        new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
      ])
    : Promise.resolve();
