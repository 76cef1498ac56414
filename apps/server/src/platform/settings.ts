import { isIP, isIPv4 } from 'node:net';
import { CAPACITY } from '@mvm/protocol';
import { isOffTheInternet } from './network.ts';
import { DEFAULT_DATA_DIR } from './installation.ts';
import {
  BadSetting,
  fingerprints,
  httpsOrigin,
  like,
  livekitUrl,
  oneOf,
  onOrOff,
  path,
  postgresUrl,
  proxyRanges,
  redisUrl,
  refuse,
  s3Url,
  wholeNumber,
} from './setting-readers.ts';

/** Each setting is a flag and a variable: `dataDir` is `--data-dir` and `MVM_DATA_DIR`. The flag wins. */
export interface Setting<Value = unknown> {
  /** Stands for the value in the help. A switch has none. */
  placeholder?: string;
  help: string;
  fallback?: string;
  /** Throws a `BadSetting` that finishes the sentence "MVM_NAME …". */
  read: (text: string) => Value;
}

export const GIGABYTE = 1024 ** 3;

export const MODEL_SETTINGS = {
  recognizer: { placeholder: 'model', help: "a Whisper model's name on the hub, or its folder", read: String },
  translator: {
    placeholder: 'model',
    help: 'a translation model\'s name, a GGUF file, an OpenAI-compatible address, or "none"',
    read: String,
  },
  threads: { placeholder: 'count', help: 'threads that the models share', read: wholeNumber(1, 256) },
} satisfies Record<string, Setting>;

export const METRICS_SETTINGS = {
  metricsPort: { placeholder: 'port', help: 'serve Prometheus metrics on this port', read: wholeNumber(1, 65535) },
  metricsHost: {
    placeholder: 'address',
    help: 'where that port listens; it asks for no password',
    fallback: '127.0.0.1',
    read: (text: string) => (isIP(text) ? text : refuse('must be an IP address, such as 127.0.0.1.')),
  },
} satisfies Record<string, Setting>;

export const SETTINGS = {
  port: {
    placeholder: 'port',
    help: 'where to listen; 0 takes a free one',
    fallback: '8080',
    read: wholeNumber(0, 65535),
  },
  dataDir: {
    placeholder: 'folder',
    help: 'where accounts and meetings are kept',
    fallback: DEFAULT_DATA_DIR,
    read: path,
  },
  storageGb: {
    placeholder: 'count',
    help: 'how many gigabytes files and the database may take',
    fallback: String(CAPACITY.storageBytes / GIGABYTE),
    read: wholeNumber(1, 1_000_000),
  },
  lan: { help: 'open the server to the local network, over HTTPS', read: onOrOff },
  publicUrl: { placeholder: 'url', help: 'make it a public server at this https address', read: httpsOrigin },
  tlsCert: { placeholder: 'file', help: "the public address's certificate chain, unless a proxy has it", read: path },
  tlsKey: { placeholder: 'file', help: "that certificate's private key", read: path },
  trustedProxies: {
    placeholder: 'list',
    help: 'the IPv4 addresses or ranges of proxies on other machines',
    read: proxyRanges,
  },
  ip: {
    placeholder: 'address',
    help: 'the IPv4 address at which other devices reach this machine, if the one found is wrong',
    read: (text: string) => (isIPv4(text) ? text : refuse('must be an IPv4 address, such as 192.168.1.20.')),
  },
  mediaPort: {
    placeholder: 'port',
    help: "the UDP and TCP port for other devices' sound and video",
    fallback: '7882',
    read: wholeNumber(1, 65535),
  },
  turnDomain: {
    placeholder: 'name',
    help: 'a second name of this machine, under which your proxy takes TURN over TLS on port 443',
    read: like(/^([a-z\d-]+\.)+[a-z][a-z\d-]*$/i, 'turn.example.org'),
  },
  turnPort: { placeholder: 'port', help: 'where the proxy passes TURN', fallback: '5349', read: wholeNumber(1, 65535) },
  iosApp: {
    placeholder: 'id',
    help: 'the iOS app that may open links: its team id, a dot and its bundle id',
    read: like(/^[A-Z0-9]{10}(\.[\w-]+)+$/, 'ABCDE12345.org.example.mvm'),
  },
  androidApp: {
    placeholder: 'package',
    help: 'the Android app that may open links',
    read: like(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'org.example.mvm'),
  },
  androidFingerprints: {
    placeholder: 'list',
    help: "the SHA-256 fingerprints of that app's signing certificates",
    read: fingerprints,
  },
  ...MODEL_SETTINGS,
  ...METRICS_SETTINGS,
  logLevel: {
    placeholder: 'level',
    help: 'how much the server logs',
    fallback: 'warn',
    read: oneOf('silent', 'error', 'warn', 'info', 'debug'),
  },
  databaseUrl: {
    placeholder: 'url',
    help: 'a PostgreSQL database for the records, in place of SQLite',
    read: postgresUrl,
  },
  s3Url: {
    placeholder: 'url',
    help: 'an S3-compatible bucket for the files, in place of the data folder',
    read: s3Url,
  },
  redisUrl: {
    placeholder: 'url',
    help: 'Valkey or Redis, through which many servers and workers act as one',
    read: redisUrl,
  },
  livekitUrl: {
    placeholder: 'url',
    help: 'a LiveKit that you run, in place of the one that the server starts',
    read: livekitUrl,
  },
  livekitKey: { placeholder: 'key', help: "that LiveKit's API key", read: String },
  livekitSecret: { placeholder: 'secret', help: "that key's secret", read: String },
  liveMeetings: {
    placeholder: 'count',
    help: 'how many meetings may be live at once',
    fallback: String(CAPACITY.liveMeetings),
    read: wholeNumber(1, 100_000),
  },
} satisfies Record<string, Setting>;

export const WORKER_SETTINGS = {
  meetings: {
    placeholder: 'count',
    help: 'how many meetings it captions at once (default: one for every two cores)',
    read: wholeNumber(1, 1000),
  },
  ...MODEL_SETTINGS,
  ...METRICS_SETTINGS,
  logLevel: SETTINGS.logLevel,
  databaseUrl: SETTINGS.databaseUrl,
  redisUrl: SETTINGS.redisUrl,
  livekitUrl: SETTINGS.livekitUrl,
  livekitKey: SETTINGS.livekitKey,
  livekitSecret: SETTINGS.livekitSecret,
} satisfies Record<string, Setting>;

export type Values<Table extends Record<string, Setting>> = {
  [Name in keyof Table]:
    ReturnType<Table[Name]['read']> | (Table[Name] extends { fallback: string } ? never : undefined);
};
export type Settings = Values<typeof SETTINGS>;

export const flagOf = (name: string): string => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
export const variableOf = (name: string): string => `MVM_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

/** An empty variable counts as unset, as in a Compose file or a unit file. */
export function readValues<Table extends Record<string, Setting>>(
  table: Table,
  flags: Partial<Record<string, string | boolean>>,
  env: NodeJS.ProcessEnv,
): Values<Table> {
  const entries = Object.entries(table).map(([name, { read, fallback }]) => {
    const flag = flags[name]?.toString();
    const text = flag ?? (env[variableOf(name)] || fallback);
    try {
      if (text?.trim() === '') refuse('needs a value.');
      return [name, text === undefined ? undefined : read(text)];
    } catch (error) {
      if (!(error instanceof BadSetting)) throw error;
      return refuse(`${flag === undefined ? variableOf(name) : flagOf(name)} ${error.message}`);
    }
  });
  return Object.fromEntries(entries) as Values<Table>;
}

function checkProxySettings({ publicUrl, tlsCert, trustedProxies, turnDomain, livekitUrl }: Settings): void {
  if (trustedProxies && !publicUrl) refuse('MVM_TRUSTED_PROXIES needs MVM_PUBLIC_URL, the address that they serve.');
  if (trustedProxies && !tlsCert && !trustedProxies.every(isOffTheInternet))
    refuse('MVM_TRUSTED_PROXIES would get plain HTTP over the internet. List private addresses, or set MVM_TLS_CERT.');
  if (!turnDomain) return;
  if (livekitUrl)
    refuse("MVM_TURN_DOMAIN has no effect with MVM_LIVEKIT_URL. Turn TURN on in that LiveKit's settings.");
  if (!publicUrl || (tlsCert && !trustedProxies))
    refuse('MVM_TURN_DOMAIN needs MVM_PUBLIC_URL, and a proxy on port 443. See docs/deploying.md.');
  if (turnDomain.toLowerCase() === new URL(publicUrl).host)
    refuse('MVM_TURN_DOMAIN must differ from the name in MVM_PUBLIC_URL, since the proxy tells them apart by name.');
}

export function outsideLiveKitOf(settings: Pick<Settings, 'livekitUrl' | 'livekitKey' | 'livekitSecret'>) {
  const { livekitUrl: url, livekitKey: apiKey, livekitSecret: apiSecret } = settings;
  if (url && apiKey && apiSecret) return { url, apiKey, apiSecret };
  if (url ?? apiKey ?? apiSecret)
    refuse('MVM_LIVEKIT_URL, MVM_LIVEKIT_KEY and MVM_LIVEKIT_SECRET go together. Set all, or none.');
  return undefined;
}

export function readSettings(flags: Partial<Record<string, string | boolean>>, env: NodeJS.ProcessEnv): Settings {
  const settings = readValues(SETTINGS, flags, env);
  const { lan, publicUrl, tlsCert, tlsKey, ip } = settings;
  if (lan && publicUrl) refuse('--lan and MVM_PUBLIC_URL are two ways to open the server. Choose one.');
  if (!tlsCert !== !tlsKey) refuse('MVM_TLS_CERT and MVM_TLS_KEY go together. Set both, or neither.');
  if (tlsCert && !publicUrl) refuse('MVM_TLS_CERT needs MVM_PUBLIC_URL, the address that it certifies.');
  if (ip && !lan && !publicUrl) refuse('MVM_IP has no effect without --lan or MVM_PUBLIC_URL. Add one, or unset it.');
  checkProxySettings(settings);
  if (!settings.androidApp !== !settings.androidFingerprints)
    refuse('MVM_ANDROID_APP and MVM_ANDROID_FINGERPRINTS go together. Set both, or neither.');
  const sharesAll = outsideLiveKitOf(settings) && settings.databaseUrl && settings.s3Url;
  if (settings.redisUrl && !sharesAll)
    refuse('MVM_REDIS_URL needs MVM_DATABASE_URL, MVM_S3_URL and MVM_LIVEKIT_URL, since servers must share all three.');
  return settings;
}
