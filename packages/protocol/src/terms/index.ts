export { formatTerms } from './format.ts';
export { parseTerms, type ParsedTerms } from './parse.ts';
export type { TermsProblem } from './problem.ts';
