export { deviceStorage, secureStorage, tabStorage } from './stores';
export type { KeyValueStore } from './key-value-store';
