import { anyOf, beforeWords, counted, lastWord, tens, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const pt: Row = {
  seed: 'Bom, é isso mesmo. Então, vamos continuar.',
  goesOn: lastWord('e mas ou porque se que o a os as uma de do da com em no na para'),
  clauseStart: beforeWords('mas porque embora quando'),
  abbreviations: 'Dra?|Sra?|Profa|Av',
  hesitations: 'ãh?|ahn|hum+',
  negation: wholeWords('não nunca nada ninguém nenhuma? sem nem'),
  greetings: anyOf('olá oi obrigad[oa] tchau'),
  // Brazil's "bilhão" is a thousand millions, and Portugal's "bilião" a million millions.
  numerals: {
    numbers: {
      0.5: 'meio|e meio',
      ...counted('um|uma dois|duas três quatro cinco seis sete oito nove dez onze doze treze catorze|quatorze quinze'),
      ...counted('dezesseis|dezasseis dezessete|dezassete dezoito dezenove|dezanove', 1, 16),
      ...tens('vinte trinta quarenta cinquenta sessenta setenta oitenta noventa'),
      ...counted(
        'duzent trezent quatrocent quinhent seiscent setecent oitocent novecent'.replace(/\S+/g, '$&os|$&as'),
        100,
        200,
      ),
    },
    units: {
      100: 'cem|cento',
      1e3: 'mil',
      1e6: 'milhão|milhões|mi',
      1e9: 'bilhão|bilhões|bi',
      1e12: 'trilhão|trilhões|bilião|biliões',
    },
    spelling: { point: 'vírgula', zero: 'zero' },
    dropsLastUnit: true,
    notUnits: 'bi-',
    and: 'e',
    andJoinsFigures: true,
    to: 'a|até|ou',
    between: ['entre', 'e'],
    vague: anyOf('alguns algumas vári[oa]s por'),
    of: {
      word: 'de',
      counted:
        /^(?!([dn]?[oa]s|aos|às|pel[oa]s|mas|mais|menos|após|antes|depois|seus|suas|noss[oa]s|est[ea]s)(?!\p{L}))(\p{L}+[sx]|[A-Z]{3})(?!\p{L})/u,
    },
  },
  currencies: { JPY: 'ienes?', CNY: 'iuanes|yuans?', BRL: 'rea(?:l|is)' },
  plainCurrencies: { USD: 'dólares', JPY: 'ienes', CNY: 'yuans' },
  examples: [
    'Todos conseguem me ouvir?',
    'O novo escritório abre no dia 15.',
    'Sim, é isso mesmo.',
    'Li o relatório, mas não concordo com ele.',
  ],
  known: [
    { text: 'Eu bebo água todos os dias.', holds: /água/i },
    { text: 'Eu gosto de gatos.', holds: /\bgat(inh)?[oa]/i },
    { text: 'Meu amigo é médico.', holds: /médic[oa]|doutor/i },
  ],
};
