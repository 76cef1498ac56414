export { addTerms } from './add.ts';
export type { Role } from './headings.ts';
export { readTable, type Column } from './table.ts';
export { termsOf, type TermsProblem } from './terms.ts';
