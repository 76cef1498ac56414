export { folded, withPlainDigits } from './fold.ts';
export { languageNamed } from './names.ts';
export { isInLatinLetters, languagesByScript } from './scripts.ts';
