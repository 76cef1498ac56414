import type { ErrorReport } from '@mvm/protocol';

export type Report = Omit<ErrorReport, 'appVersion'>;

const FRAMES = 3;
const PLACE = /\/([\w.-]{1,60}\.(?:js|bundle|jsbundle):\d{1,7}:\d{1,7})/g;

export const stamped = (fault: Pick<Report, 'kind' | 'code' | 'message'>, now: number): Report => ({
  ...fault,
  id: `${now.toString(36)}-${Math.random().toString(36).slice(2)}`,
  at: new Date(now).toISOString(),
});

/** The error's class and its place in the bundle. Its message is left out, since it may quote a name or an address. */
export function crashReport(error: unknown, now: number): Report {
  const { name = '', stack = '' } = error instanceof Error ? error : {};
  const places = Array.from(stack.matchAll(PLACE), ([, place]) => place).slice(0, FRAMES);
  const code = `screen.${/^\w{1,48}$/.test(name) ? name : 'failed'}`;
  // Reports have no kind for the app itself, and the commonest cause is code that could not be fetched.
  return stamped({ kind: 'network', code, message: ['A screen crashed', ...places].join(' at ') }, now);
}
