import { beforeWords, lastWord, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const hi: Row = {
  seed: 'हाँ, यह सही है। तो, आगे बढ़ते हैं।',
  tokenFactor: 3,
  kin: ['ur'],
  fullStop: '।',
  closesWith: 'end',
  goesOn: lastWord('और लेकिन या क्योंकि अगर कि का के को'),
  clauseStart: beforeWords('लेकिन क्योंकि इसलिए अगर'),
  abbreviations: 'डॉ|प्रो|रु',
  hesitations: 'उम्म+|अं+',
  negation: wholeWords('नहीं न मत बिना'),
  verbLast: true,
  grammar: wholeWords('है हैं था थी हो का की के को में से पर और नहीं मैं मुझे हम आप यह क्या कृपया धन्यवाद नमस्ते'),
  numerals: {
    units: {
      100: 'सौ',
      1e3: 'हज\u093cार|ह\u095bार|हजार',
      1e5: 'लाख',
      1e6: 'मिलियन',
      1e7: 'करोड\u093c|करो\u095c|करोड',
      1e9: 'अरब|बिलियन',
      1e11: 'खरब',
      1e12: 'ट्रिलियन',
    },
    notUnits: 'अरब (?:देश|राष्ट्र|सागर)',
    to: 'से|या',
    vague: 'सा(?:ढ\u093c?|\u095d)े|सवा|पौने',
    metric: 'किलो|किमी|मीटर|सेंटी|सेमी|लीटर',
  },
  currencies: {
    USD: '(?:अमेरिकी )?ड[ॉा]लर(?:ों)?',
    EUR: 'यूरो',
    JPY: 'येन',
    CNY: 'युआन',
    KRW: 'व[ॉो]न',
    INR: 'रुप(?:ये|ए|या|यों)|रु',
  },
  doubtfulCurrencies: { GBP: 'पाउंड|पौंड' },
  plainCurrencies: { USD: 'डॉलर', JPY: 'येन', CNY: 'युआन' },
  examples: [
    'क्या सब मुझे सुन सकते हैं?',
    'नया दफ़्तर 15 तारीख को खुलेगा।',
    'हाँ, यह सही है।',
    'मैंने रिपोर्ट पढ़ी, लेकिन मैं उससे सहमत नहीं हूँ।',
  ],
  known: [
    { text: 'मैं हर दिन पानी पीता हूँ।', holds: /पानी|जल/ },
    { text: 'मुझे बिल्लियाँ पसंद हैं।', holds: /बिल्ल/ },
    { text: 'मेरा दोस्त डॉक्टर है।', holds: /ड[ॉा]क्टर|चिकित्सक/ },
  ],
};
