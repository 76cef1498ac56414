import { randomBytes } from 'node:crypto';
import { Problem } from '@mvm/captions';
import { hashPassword } from '../../accounts/passwords.ts';
import { AccountStore } from '../../accounts/store.ts';
import { accountNamed } from './accounts.ts';
import { withDatabase } from './database.ts';
import { print, type OperatorOptions } from './output.ts';

const PASSWORD_BYTES = 10;

/** The password is drawn here, since one that was typed would stay in the shell's history. */
export async function resetPassword(name: string, options: OperatorOptions): Promise<void> {
  const password = randomBytes(PASSWORD_BYTES)
    .toString('hex')
    .replace(/.{5}(?!$)/g, '$&-');
  const passwordHash = await hashPassword(password);

  const username = await withDatabase(options, async (db) => {
    const store = new AccountStore(db);
    const account = await accountNamed(store, name);
    if (await store.replacePassword(account, passwordHash)) return account.displayName;
    throw new Problem('The account changed at the same moment, and was not reset. Try again.');
  });

  print({ username, password }, options, () => [
    `New password for ${username}: ${password}`,
    'All their devices are signed out. They can choose a password of their own in Settings.',
  ]);
}
