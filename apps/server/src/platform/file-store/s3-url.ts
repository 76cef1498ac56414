export interface Bucket {
  /** Its address, with its name in the host or as the path. */
  endpoint: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
  /** Put before each key. */
  prefix: string;
}

/** Reads `https://KEY:SECRET@host/bucket?region=…&prefix=…`, and throws at anything else. */
export function readS3Url(text: string): Bucket {
  const { protocol, origin, pathname, username, password, searchParams, hash } = new URL(text);
  const { region = 'us-east-1', prefix = '', ...unknown } = Object.fromEntries(searchParams);
  const path = pathname.replace(/\/$/, '');
  const isPlace = /^https?:$/.test(protocol) && /^(\/[\w.-]+)?$/.test(path) && /^(\w[\w.-]*\/)*[\w.-]*$/.test(prefix);
  if (!isPlace || !username || !password || !region || hash || Object.keys(unknown).length > 0)
    throw new TypeError('Not the URL of a bucket');
  return {
    endpoint: origin + path,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region,
    prefix,
  };
}
