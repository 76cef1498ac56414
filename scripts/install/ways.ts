import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Problem } from '@mvm/captions';
import { ROOT, succeeds } from '../setup/run.ts';

async function run(cwd: string, program: string, ...args: string[]): Promise<void> {
  if (!(await succeeds(program, args, { cwd }))) throw new Problem(`${program} ${args.join(' ')} failed: see above.`);
}

const npm = (cwd: string, ...args: string[]) => run(cwd, 'npm', ...args, '--prefer-offline', '--loglevel=error');

export async function pack(folder: string): Promise<string> {
  await mkdir(folder);
  await npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, ...(await readdir(folder)));
}

/** Each way of installing gives the path of its `mvm`. */
export async function installGlobally(prefix: string, file: string, ...flags: string[]): Promise<string> {
  await mkdir(prefix);
  await npm(prefix, 'install', '--global', '--prefix', prefix, ...flags, file);
  return join(prefix, 'bin', 'mvm');
}

/** From a new repository of the working tree, so that changes not yet committed are tried too. */
export async function installFromGit(project: string): Promise<string> {
  const repository = `${project}.git`;
  const settings = ['user.name=test', 'user.email=', 'commit.gpgSign=false'].flatMap((setting) => ['-c', setting]);
  const git = (...args: string[]) =>
    run(ROOT, 'git', ...settings, '--git-dir', repository, '--work-tree', '.', ...args);
  await run(ROOT, 'git', 'init', '--quiet', '--bare', repository);
  await git('add', '--all');
  await git('commit', '--quiet', '--message', 'The working tree');

  await mkdir(project);
  await writeFile(join(project, 'package.json'), '{}');
  await npm(project, 'install', '--allow-git=root', `git+${pathToFileURL(repository).href}`);
  return join(project, 'node_modules', '.bin', 'mvm');
}
