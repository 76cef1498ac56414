// A script of its own, because Safari before 16.4 can't parse its lookbehinds.
export { intoTraditional } from '@mvm/protocol/chinese';
