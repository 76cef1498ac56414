import { remember, usePreferences } from '@/state/preferences';
import { useSessionStore } from '@/state/session';

const currentUser = () => useSessionStore.getState().session?.user;

/** The first release kept one name for everyone. It is the account's if one is still signed in. */
function names(): { displayName: string | undefined; accountNames: Record<string, string | undefined> } {
  const { displayName, accountNames } = usePreferences.getState();
  const user = currentUser();
  if (accountNames || !user) return { displayName, accountNames: accountNames ?? {} };
  return { displayName: undefined, accountNames: { [user.id]: displayName } };
}

/** Call this before the session changes, while it is still known whose the name is. */
export const settleNames = (): void => remember(names());

/** The name to offer: the one last used under this account, or as a guest. */
export function usualName(): string | undefined {
  const user = currentUser();
  const { displayName, accountNames } = names();
  return user ? (accountNames[user.id] ?? user.displayName) : displayName;
}

export function rememberName(name: string | undefined): void {
  const user = currentUser();
  const kept = names();
  remember({
    ...kept,
    ...(user ? { accountNames: { ...kept.accountNames, [user.id]: name } } : { displayName: name }),
  });
}
