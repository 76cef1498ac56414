import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    captured: MediaStreamTrack[];
    connections: RTCPeerConnection[];
  }
}

/** Keeps the real tracks and connections that the page opens, for the questions below. */
export const watchMedia = (page: Page) =>
  page.addInitScript(() => {
    Object.assign(window, { captured: [], connections: [] });
    for (const name of ['getUserMedia', 'getDisplayMedia'] as const) {
      const open = navigator.mediaDevices[name].bind(navigator.mediaDevices);
      navigator.mediaDevices[name] = async (constraints: object) => {
        const stream = await open(constraints);
        window.captured.push(...stream.getTracks());
        return stream;
      };
    }
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Connection, options) {
        window.connections.push(new Connection(...options));
        return window.connections.at(-1);
      },
    });
  });

/** The kinds of the tracks that are still capturing. */
export const liveCaptures = (page: Page) =>
  page.evaluate(() => window.captured.flatMap(({ kind, readyState }) => (readyState === 'live' ? kind : [])).sort());

/** WebRTC's own figures for the connections that are open. */
export const statistics = (page: Page) =>
  page.evaluate(async () => {
    const open = window.connections.filter(({ connectionState }) => connectionState === 'connected');
    const reports = await Promise.all(open.map((connection) => connection.getStats()));
    return reports.flatMap((report) => [...report.values()]);
  });

/** Whether any packet of this kind arrives over the next half second. */
export async function receives(page: Page, wanted: 'audio' | 'video') {
  const bytes = async () =>
    (await statistics(page))
      .filter(({ type, kind }) => type === 'inbound-rtp' && kind === wanted)
      .reduce((sum, { bytesReceived }) => sum + bytesReceived, 0);
  const before = await bytes();
  await sleep(500);
  return (await bytes()) > before;
}
