import { hubFile } from '../../downloads/hub-file.ts';
import { namedFiles, type NamedFile } from './file-names.ts';
import { PINS, tierOf } from './pins.ts';

/** A copy of Mozilla's public model storage. */
const REPO = 'TiberiuCristianLeon/Bergamot';
const REVISION = '18008da9d2922dde09dae47f5fee71cac4253701';

/** Every published file. Its path is its bare name. */
export const CATALOGUE: readonly NamedFile[] = namedFiles(Object.keys(PINS));

/** The path of a published file, unpacked in the cache. */
export function fetchPublished({ path, from, to }: NamedFile): Promise<string> {
  const [size, sha256 = ''] = PINS[path] ?? [];
  return hubFile(REPO, `${tierOf(path)}/${from}${to}/${path}`, { size, sha256, revision: REVISION, packed: true });
}
