import { intoTraditional } from '@mvm/protocol/chinese';
import { Converter } from 'opencc-js/cn2t';

export const toTraditional = intoTraditional(Converter({ from: 'cn', to: 'tw' }));
