import { anyOf, beforeWords, counted, lastWord, wholeWords } from '../patterns.ts';
import type { Row } from '../row.ts';

export const id: Row = {
  seed: 'Baik, itu benar. Sekarang, mari kita lanjutkan.',
  kin: ['ms'],
  goesOn: lastWord('dan tetapi tapi atau karena jika kalau yang di ke dari dengan untuk'),
  clauseStart: beforeWords('tetapi tapi karena sehingga'),
  abbreviations: 'Bpk|Jl|Ir|Rp|PT',
  hesitations: 'e{2,}|e+h*m+',
  negation: wholeWords('tidak tak bukan belum jangan tanpa nggak'),
  greetings: anyOf('halo hai terima_kasih makasih'),
  numerals: {
    numbers: {
      0.5: 'setengah',
      ...counted('satu|se dua tiga empat lima enam tujuh delapan sembilan'),
      ...counted('sebelas dua_belas tiga_belas empat_belas lima_belas enam_belas tujuh_belas', 1, 11),
      ...counted('delapan_belas sembilan_belas', 1, 18),
    },
    units: {
      10: 'puluh',
      100: 'ratus',
      1e3: 'ribu|rb',
      1e6: 'juta|jt',
      1e9: 'miliar|milyar|miliard|milyard',
      1e12: 'triliun',
    },
    spelling: { point: 'koma', zero: 'nol', joins: true },
    to: anyOf('sampai hingga atau'),
    between: ['antara', 'dan'],
    dropsLastUnit: true,
    // M is a "miliar" of rupiah, but a million dollars.
    unread: anyOf('M T ribuan jutaan mil[iy]aran'),
    vague: 'beberapa',
  },
  currencies: { USD: 'dolar AS', IDR: 'rupiah' },
  plainCurrencies: { USD: 'dolar', JPY: 'yen', CNY: 'yuan' },
  examples: [
    'Apakah semua bisa mendengar saya?',
    'Kantor baru dibuka pada tanggal 15.',
    'Ya, itu benar.',
    'Saya sudah membaca laporannya, tetapi saya tidak setuju.',
  ],
  known: [
    { text: 'Saya minum air setiap hari.', holds: /\bair\b/i },
    { text: 'Saya suka kucing.', holds: /kucing/i },
    { text: 'Teman saya seorang dokter.', holds: /dokter/i },
  ],
};
