/** In ems, rounded up. */
type Widths = [width: number, letters: string][];

/** Inter Semibold. A letter with an accent is as wide as without. */
const INTER: Widths = [
  [0.28, ' ijlIłı'],
  [0.33, ",.:;!'¡’‘"],
  [0.4, '`t|()/[\\]fr'],
  [0.5, '1{}-_^–гт'],
  [0.57, '"*?s¿Lkxzзкхя'],
  [0.6, '7JaFcvyeГавелсучьэ'],
  [0.63, 'Eo5hnu2bdgpqđơŁøЕбинопр'],
  [0.68, '369«»#8Pß$0BRSZ&4T+<=>~€ưБВЗРТУЬЯдцъ'],
  [0.78, 'KXYADVCUGHNOQĐƠƯØАИКЛНОПСХЦЧЭф'],
  [0.93, 'wmMДМФЪЫжмшщыю'],
  [1.03, 'W%ÆŒШЩ'],
  [1.11, '№ЖЮ'],
];

/** The wider of Noto's two bold faces for each script, which are Android's. Devanagari's conjuncts are narrower. */
const NOTO: Widths = [
  [0.45, 'เโใไ'],
  [0.55, 'รวะาำๅ'],
  [0.62, 'งจธลอฯ฿'],
  [0.68, 'กขฃคฉชซฎฏฐฑดถนภมยฤฦสฮแๆ'],
  [0.75, 'ฅฆตทบปผฝศห'],
  [0.85, 'พฟษฬ'],
  [0.35, '\u0903\u093e\u093f\u0940\u0949\u094b\u094c'],
  [0.45, 'र।'],
  [0.62, 'इईटउऍएऐगठडढदनपबवह०१२३४५६७८९'],
  [0.68, 'घतमयष॥'],
  [0.75, 'ङचथधलशस'],
  [0.85, 'अऊकछजझञणफभळ'],
  [1.15, 'आऑओऔ'],
  [0.35, 'ا،؛'],
  [0.45, 'رز'],
  [0.55, 'ءو؟'],
  [0.62, 'ةدذعغه٠١٢٣٤٥٦٧٨٩'],
  [0.68, 'م'],
  [0.75, 'جحخ'],
  [0.85, 'لنىي'],
  [1.2, 'بتثف'],
  [1.45, 'سشصض'],
];

/** An Arabic letter loses its tail where another follows. */
const JOINED: Widths = [
  [0.35, 'ل'],
  [0.45, 'بتثني'],
  [0.55, 'فقك'],
  [0.68, 'جحخه'],
  [0.85, 'طظ'],
  [1.02, 'سشصض'],
];

const byLetter = (widths: Widths) =>
  new Map(widths.flatMap(([width, letters]) => Array.from(letters).map((letter) => [letter, width] as const)));

export const WIDTHS = byLetter([...INTER, ...NOTO]);
export const JOINED_WIDTHS = byLetter(JOINED);
