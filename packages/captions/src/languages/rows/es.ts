import { anyOf, beforeWords, counted, lastWord, tens } from '../patterns.ts';
import type { Row } from '../row.ts';

export const es: Row = {
  seed: 'Bueno, así es. Entonces, seguimos.',
  goesOn: lastWord('y pero o porque si que el la los las un una de a con en eh'),
  clauseStart: beforeWords('pero porque aunque cuando'),
  abbreviations: 'Dra?|Sra?',
  negation: /\b(no|nunca|nada|nadie|sin|tampoco)\b/gi,
  greetings: anyOf('hola gracias'),
  // On the long scale, where a "billón" is a million millions.
  numerals: {
    numbers: {
      0.5: 'medio|y medio',
      ...counted('un|uno|una|ún dos|dós tres|trés cuatro cinco seis|séis siete ocho nueve diez|dieci once doce trece'),
      ...counted('catorce quince', 1, 14),
      ...tens('veinte|veinti treinta cuarenta cincuenta sesenta setenta ochenta noventa'),
      500: 'quinientos|quinientas',
      700: 'setecientos|setecientas',
      900: 'novecientos|novecientas',
    },
    units: {
      100: 'cien|ciento|cientos|cientas',
      1e3: 'mil',
      1e6: 'millón|millon|millones',
      1e9: 'millardo|millardos',
      1e12: 'billón|billon|billones',
    },
    and: 'y',
    spelling: { point: 'coma|punto', zero: 'cero', joins: true },
    to: 'a|o',
    between: ['entre', 'y'],
    vague: 'vari[oa]s|unos cuantos|por',
    of: {
      word: 'de',
      counted:
        /^(?!([lt]es|nos|l[oa]s|[mts][iu]s|es|est[oa]s|más|menos|tras|antes|después|nuestr[oa]s)(?!\p{L}))(\p{L}+[sx]|[A-Z]{3})(?!\p{L})/u,
    },
  },
  plainCurrencies: { USD: 'dólares', JPY: 'yenes', CNY: 'yuanes' },
  examples: [
    '¿Me oyen todos?',
    'La nueva oficina abre el día 15.',
    'Sí, así es.',
    'Leí el informe, pero no estoy de acuerdo.',
  ],
  known: [
    { text: 'Bebo agua todos los días.', holds: /\bagua\b/i },
    { text: 'Me gustan los gatos.', holds: /\bgat(it)?[oa]/i },
    { text: 'Mi amigo es médico.', holds: /médic[oa]|doctor/i },
  ],
};
