import { Problem } from '@mvm/captions';
import workspace from '../../../../package.json' with { type: 'json' };

export function checkNode(version = process.versions.node): string {
  const oldest = workspace.engines.node.replace('>=', '');
  if (version.localeCompare(oldest, 'en', { numeric: true }) >= 0) return version;
  throw new Problem(`Node.js ${version} is too old. Get ${oldest} or later at https://nodejs.org.`);
}
