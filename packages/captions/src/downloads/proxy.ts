import { BlockList, isIPv4 } from 'node:net';
import type { RequestInit, Response } from 'undici';
import { Problem } from '../problem.ts';

/** As in curl, the name in lower case comes first. An empty variable counts as unset. */
const setting = (name: string) =>
  [name.toLowerCase(), name].map((spelling) => process.env[spelling]?.trim()).find(Boolean) ?? '';

/** The value may hold a password, so no message shows any of it. */
function proxyIn(name: string): string {
  const value = setting(name);
  if (!value) return '';
  const address = URL.parse(value.includes('://') ? value : `http://${value}`);
  // An "@" past the host means that a "/", "?" or "#" in the password has cut the address short.
  const isWhole = address && !`${address.pathname}${address.search}${address.hash}`.includes('@');
  if (isWhole && /^(https?|socks5?):$/.test(address.protocol) && !/%(?![\da-f]{2})/i.test(value)) return address.href;
  throw new Problem(
    `${name} is not a proxy's address. Give one such as http://user:password@proxy.example.org:3128, ` +
      'and percent-encode any sign in the password.',
  );
}

/** undici takes names and single addresses only, so a range is replaced by the host if that lies in it. */
function exceptionsFor(host: string): string {
  return setting('NO_PROXY').replace(/([\d.]+)\/(3[0-2]|[12]?\d)\b/g, (entry, network: string, bits: string) => {
    if (!isIPv4(network) || !isIPv4(host)) return entry;
    const range = new BlockList();
    range.addSubnet(network, Number(bits));
    return range.check(host) ? host : entry;
  });
}

/** The variable that names a proxy for such an address, if one does. */
export const proxyVariableFor = (url: string): string | undefined =>
  (/^https:/i.test(url) ? ['HTTPS_PROXY', 'HTTP_PROXY'] : ['HTTP_PROXY']).find(setting);

/**
 * One request of a download, by way of the environment's proxy. The global `fetch` is left alone, since it serves our
 * own processes and translators on the local network. The connection lasts until `read` is done.
 */
export async function requestOutside<Result>(
  url: string,
  init: RequestInit,
  read: (response: Response) => Result | Promise<Result>,
): Promise<Result> {
  // A start that has nothing to fetch is spared loading it. In the bundle it has only its default export.
  const { EnvHttpProxyAgent, fetch } = (await import('undici')).default;
  const dispatcher = new EnvHttpProxyAgent({
    httpProxy: proxyIn('HTTP_PROXY'),
    httpsProxy: proxyIn('HTTPS_PROXY'),
    noProxy: exceptionsFor(new URL(url).hostname),
    // Proxies commonly allow tunnels to port 443 only.
    proxyTunnel: false,
  });
  try {
    return await read(await fetch(url, { ...init, dispatcher }));
  } finally {
    await dispatcher.destroy();
  }
}
