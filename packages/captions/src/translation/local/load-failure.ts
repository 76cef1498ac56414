import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { messageOf } from '../../problem.ts';

/** What the system's loader says against llama.cpp's build for this processor. node-llama-cpp keeps that to itself. */
export async function loaderComplaint(): Promise<string | undefined> {
  const build = `@node-llama-cpp/${process.platform}-${process.arch}`;
  try {
    const { getBinsDir } = (await import(build)) as { getBinsDir: () => { binsDir: string } };
    const { binsDir } = getBinsDir();
    const addon = (await readdir(binsDir, { recursive: true })).find((path) => path.endsWith('.node'));
    if (addon) process.dlopen({ exports: {} }, join(binsDir, addon));
    return undefined;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ERR_DLOPEN_FAILED' ? messageOf(error) : undefined;
  }
}

/** The cause and the remedy, where there is a known one. */
export function explained(complaint: string): string {
  const [, library, version] = /version `(GLIBC|GLIBCXX|CXXABI)_([\d.]+)' not found/.exec(complaint) ?? [];
  if (!version) return `llama.cpp can't load: ${complaint}`;
  const needs = `llama.cpp needs ${library ?? ''} ${version}`;
  if (library === 'GLIBC') return `${needs}, and this system's is older; use a newer system or a container`;
  return `${needs}, which this system's libstdc++ lacks, as on RHEL 9; put the folder of a newer one, such as conda-forge's libstdcxx, in LD_LIBRARY_PATH`;
}
