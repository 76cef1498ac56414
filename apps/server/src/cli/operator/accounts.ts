import { Problem } from '@mvm/captions';
import { usernameKey } from '@mvm/protocol';
import { type Account, AccountStore } from '../../accounts/store.ts';
import { systemClock, timestamp } from '../../platform/clock.ts';
import { withDatabase } from './database.ts';
import { inert, print, type OperatorOptions } from './output.ts';

export async function accountNamed(store: AccountStore, name: string): Promise<Account> {
  const account = await store.findAccount(usernameKey(name));
  if (!account) throw new Problem(`There is no account named "${inert(name)}".`);
  return account;
}

export async function setDisabled(name: string, disabled: boolean, options: OperatorOptions): Promise<void> {
  const username = await withDatabase(options, async (db) => {
    const store = new AccountStore(db);
    const account = await accountNamed(store, name);
    await store.setDisabled(account, disabled ? timestamp(systemClock) : null);
    return account.displayName;
  });
  print({ username, disabled }, options, () => [
    disabled
      ? `${username} is disabled and signed out. The server ends their live meetings within seconds.`
      : `${username} can sign in.`,
  ]);
}

export async function setSignUpClosed(signUpClosed: boolean, options: OperatorOptions): Promise<void> {
  await withDatabase(options, (db) => new AccountStore(db).setSignUpClosed(signUpClosed));
  print({ signUpClosed }, options, () => [
    signUpClosed ? 'Sign-up is closed. Hosts can still sign in, and guests can still join.' : 'Sign-up is open.',
  ]);
}
