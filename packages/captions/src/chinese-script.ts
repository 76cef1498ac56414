import { intoSimplified, intoTraditional } from '@mvm/protocol/chinese';
import { Converter as FromSimplified } from 'opencc-js/cn2t';
import { Converter as ToSimplified } from 'opencc-js/t2cn';

/** The package's own types don't resolve under Node's module rules. */
type Converter = (options: { from: string; to: string }) => (text: string) => string;

/** For Chinese only: it would spoil Japanese. */
export const toSimplified = intoSimplified((ToSimplified as Converter)({ from: 't', to: 'cn' }));

/** Makes a converter to the characters of Taiwan or Hong Kong. Words stay as they were said. */
export const toTraditional = (region: 'tw' | 'hk'): ((text: string) => string) =>
  intoTraditional((FromSimplified as Converter)({ from: 'cn', to: region }));
