export const isLoopback = (address: string): boolean =>
  /^(localhost|.+\.localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(address).hostname);

/** The origin that someone typed or a link named. It is HTTPS unless the traffic never leaves the device. */
export function serverOrigin(typed: string): string | undefined {
  const text = typed.normalize('NFKC').trim();
  if (/\s/.test(text)) return undefined;
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    if (!/^https?:$/.test(url.protocol) || url.username) return undefined;
    return isLoopback(url.href) ? url.origin : `https://${url.host}`;
  } catch {
    return undefined;
  }
}
