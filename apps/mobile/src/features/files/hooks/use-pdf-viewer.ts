import type { PdfViewerOrder, PdfViewerReport } from '@mvm/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DrawOutcome } from '../draw-outcome';

/** The app's side of the talk with the server's viewer page. Returns what takes that page's messages. */
export function usePdfViewer(
  order: PdfViewerOrder,
  post: (message: string) => void,
  onOutcome: (outcome: DrawOutcome) => void,
): (message: string) => void {
  // A count, because a page that the system reloads must be told again.
  const [loads, setLoads] = useState(0);
  const message = JSON.stringify(order);
  const send = useEffectEvent(post);
  useEffect(() => {
    if (loads > 0) send(message);
  }, [loads, message]);

  return (text) => {
    const report = JSON.parse(text) as PdfViewerReport;
    if (report.status === 'ready') setLoads((count) => count + 1);
    else onOutcome(report);
  };
}
