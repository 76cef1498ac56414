import { findCode } from '@mvm/protocol';
import { serverOrigin } from '@/utils/server-address';

export type Destination =
  | { kind: 'none' }
  | { kind: 'several' }
  /** A link to a server that the person has not agreed to. Nothing may be sent there yet. */
  | { kind: 'ask'; code: string; server: string }
  | { kind: 'meeting'; code: string; server: string | undefined };

/** Where the text of the code field leads. */
export function destinationOf(pasted: string, ownServer: string | undefined, agreedServer?: string): Destination {
  const search = findCode(pasted);
  if (search.found !== 'one') return { kind: search.found };

  const { code } = search;
  const linked = search.server ? serverOrigin(search.server) : undefined;
  if (!linked || linked === ownServer) return { kind: 'meeting', code, server: ownServer };
  return { kind: linked === agreedServer ? 'meeting' : 'ask', code, server: linked };
}
