import { Problem } from '@mvm/captions';
import which from 'which';
import { canUseApt, installFromDebian } from './debian.ts';

const PACKAGES = { ip: 'iproute2', nft: 'nftables' };

const missingPackages = () =>
  Object.entries(PACKAGES).flatMap(([program, name]) => (which.sync(program, { nothrow: true }) ? [] : name));

/** Installs what makes and breaks networks for the tests. Unless it is `required`, what is missing is only reported. */
export async function obtainNetworkTools({ required }: { required: boolean }): Promise<void> {
  if (missingPackages().length > 0 && canUseApt()) {
    console.error(`Installing ${missingPackages().join(', ')} for the network tests.`);
    await installFromDebian(...missingPackages());
  }
  const missing = missingPackages().join(', ');
  if (!missing) return;
  const remedy = `They need Linux, with these installed: ${missing}.`;
  if (required) throw new Problem(`The network tests can't run. ${remedy}`);
  console.error(`The network tests are left out. ${remedy}`);
}
