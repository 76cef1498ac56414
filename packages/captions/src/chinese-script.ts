import { Converter } from 'opencc-js/t2cn';

/** The package's own types don't resolve under Node's module rules. */
const converter = Converter as (options: { from: string; to: string }) => (text: string) => string;

/** For Chinese only: it would spoil Japanese. */
export const toSimplified = converter({ from: 't', to: 'cn' });
