import { memoryStore, type ImmediateStore } from './key-value-store';

/** A browser that blocks storage, or has none left, throws. A guest must still be able to join. */
function browserStore(name: 'localStorage' | 'sessionStorage'): ImmediateStore {
  const fallback = memoryStore();
  function attempt<Result>(action: (store: ImmediateStore) => Result): Result {
    try {
      return action(window[name]);
    } catch {
      return action(fallback);
    }
  }
  return {
    getItem: (key) => attempt((store) => store.getItem(key)) ?? fallback.getItem(key),
    setItem: (key, value) => attempt((store) => store.setItem(key, value)),
    removeItem: (key) => {
      fallback.removeItem(key);
      attempt((store) => store.removeItem(key));
    },
  };
}

export const deviceStorage = browserStore('localStorage');
/** Browsers have no keychain. The server's content security policy keeps other scripts away from this. */
export const secureStorage = deviceStorage;
export const tabStorage = browserStore('sessionStorage');
