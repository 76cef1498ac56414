/** Fenced code may hold line breaks. */
const CODE = /```[^]*?```|``.+?``|`[^`\n]+`/;
/** It ends where ASCII does, as Japanese and Chinese go on without a space. Brackets count only in pairs. */
const TAIL = String.raw`(?:[!#-'*-;=?-Z\\^_a-z|~]|\([\w.%-]*\))*(?:[\w/=#]|\([\w.%-]*\))`;
const WITH_SCHEME = String.raw`(?:(?<![A-Za-z])[A-Za-z]{2,10}://|mailto:|(?<![A-Za-z])[Ww]{3}\.)${TAIL}`;
const MAIL = /(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+/;
const HOST = String.raw`(?<![\w.-])(?:(?:[\w-]{1,63}\.){1,8}[A-Za-z]{2,12}|localhost)(?=:\d|/\w|\?\w+=)${TAIL}`;
/** The last digit rules out a round amount with points between its thousands. */
const NUMERIC_HOST = String.raw`(?<![\w.])(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.|(?!\d))){4}(?<=\d\.\d+\.\d+\.\d+)(?:(?=[:/]\w)${TAIL})?`;
const PATH = /(?<![\w/.:])(?:[A-Z]:\\|~\/|\.{1,2}\/|\/(?=[A-Za-z][\w.-]*\/\w))[\w./\\-]*\w/;

const NAME_LETTER = String.raw`[\w\u00c0-\u024f\u1e00-\u1eff\u0400-\u04ff\u0621-\u0669\u0900-\u0963]`;
/** Those with no vowel need no list. */
const KNOWN_ENDINGS =
  'com org net edu gov int info biz io ai co app dev xyz top shop site tech cloud online store asia vip eu uk de es ca au ru us ae ie id se fi za ua ' +
  'doc docx docm dotx potx pub accdb mobi sav odt ods odp pages numbers key epub tex log eml ics json jsonl yaml toml ini conf env lock parquet avro ' +
  'jpeg gif webp heic heif tif tiff avif ico eps raw indd fig sketch drawio mov avi webm mpeg wav aac ogg opus flac ass ' +
  'zip rar tar iso exe msi apk aab ipa deb jar bin img bak dat pem cer step iges igs obj asm ofd ' +
  'java go vue sass woff otf bat mat wasm ipynb lua dart swift scala proto onnx gguf';
const ABBREVIATIONS = 'ltd|pls|plz|thx|tks|pcs|qty|btw|mwst|mrs?|hmm+|my|by|why|try';
/** Countries' endings that also start sentences. */
const WORD_ENDING = String.raw`(?:it|in|me|at|be|no)(?![ '’]\w)`;
const KNOWN_ENDING = String.raw`${KNOWN_ENDINGS.replaceAll(' ', '|')}|${WORD_ENDING}|(?!(?:${ABBREVIATIONS})\b)[b-df-hj-np-tv-z]{2,5}|[a-z]{1,3}\d[a-z]?|7z`;
/** Any other short word is likelier to follow a full stop that lacks its space, unless the name is plainly no word. */
const ENDING = String.raw`\.(?:${KNOWN_ENDING}|${KNOWN_ENDING.replace(/(?<!\\)[a-z]/g, (letter) => letter.toUpperCase())}|(?<=(?:_[\w-]{0,40}|[a-z]\d{1,8}|\.com?)\.)[a-z][a-z\d]{1,4})(?!${NAME_LETTER})`;
const UNSPACED = String.raw`[\u3400-\u9fff\u30a1-\u30fa\u30fc\uac00-\ud7af]`;
const HIRAGANA = String.raw`[\u3041-\u3096]`;
const unspacedFile = (letter: string) =>
  String.raw`(?:\w{1,40}[_-])?(?:${letter}){1,16}(?:(?:[_\d-]|v\d)(?:[\w-]|${UNSPACED}){0,40})?${ENDING}`;
/** Hiragana, a quotation mark or an English word shows where a name starts. */
const BOUNDED_FILE = `(?<=${HIRAGANA}|[「『“"《]|[a-z] )${unspacedFile(UNSPACED)}|${unspacedFile(UNSPACED)}(?=${HIRAGANA})`;
/** Chinese shows nothing of the kind, so a name is taken to start after the last of these words. */
const LEAD_WORDS =
  '[请請看查]看|一下|查收|收到|打[开開]|下[载載]|上[传傳]|[发發]送|[参參]考|[参參详詳][见見]|[讨討][论論]|修改|更新|[检檢]查|[确確][认認]|[这這那][个個份]';
const LEAD_LETTERS = '[请請把将將的是在了给給和与與到叫我你您他她们們]';
const CHINESE_FILE = `(?<!(?=${LEAD_WORDS}).)${unspacedFile(`(?!${LEAD_WORDS}|${LEAD_LETTERS})${UNSPACED}`)}`;
/** Also a bare domain. Not "p.ej", nor the "1.first" of a list. */
const FILE = String.raw`(?<!${NAME_LETTER})(?!\w\.\w\w?(?!\w)|\d\d?\.)${NAME_LETTER}(?:${NAME_LETTER}|[./\\-](?=${NAME_LETTER})| ?\(\d+\)){0,120}(?:${ENDING}|(?<=\w\w)\.[ch](?![\w'’]))`;

const VERBATIM = new RegExp(
  [CODE.source, WITH_SCHEME, MAIL.source, HOST, NUMERIC_HOST, PATH.source, BOUNDED_FILE, CHINESE_FILE, FILE].join('|'),
  'g',
);

export interface Span {
  start: number;
  end: number;
}

/** Where a text holds what is the same in every language and script: code in backticks, addresses and file names. */
export const verbatimIn = (text: string): Span[] =>
  Array.from(text.matchAll(VERBATIM), ({ 0: found, index }) => ({ start: index, end: index + found.length }));

/** The text with each span, of a list in order, replaced. `between` may change the rest. */
export function replaced<S extends Span>(
  text: string,
  spans: readonly S[],
  write: (span: S) => string,
  between = (rest: string) => rest,
): string {
  const parts = spans.map((span, index) => between(text.slice(spans[index - 1]?.end ?? 0, span.start)) + write(span));
  return parts.join('') + between(text.slice(spans[spans.length - 1]?.end ?? 0));
}

const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;
const CODE_OR_BREAK = new RegExp(`${CODE.source}|(${LINE_BREAK.source})`, 'g');

/** A block of code counts as part of one line. */
export function linesOf(text: string): string[] {
  const breaks = Array.from(text.matchAll(CODE_OR_BREAK)).filter(([, lineBreak]) => lineBreak);
  const starts = [0, ...breaks.map(({ 0: found, index }) => index + found.length)];
  return starts.map((start, line) => text.slice(start, breaks[line]?.index));
}

export const withoutVerbatim = (text: string): string => text.replace(VERBATIM, ' ');
