const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { Converter } = require('opencc-js/cn2t');

const SIMPLIFIED = join(__dirname, 'src/config/locales/zh');
const TRADITIONAL = join(__dirname, 'src/config/.locales/zh-Hant');

/** Derives the Traditional Chinese catalogues, in Taiwan's wording, so that Chinese is written only once. */
exports.writeTraditionalChinese = () => {
  const convert = Converter({ from: 'cn', to: 'twp' });
  mkdirSync(TRADITIONAL, { recursive: true });
  for (const name of readdirSync(SIMPLIFIED)) {
    const text = convert(readFileSync(join(SIMPLIFIED, name), 'utf8'))
      .replaceAll('賬', '帳')
      .replaceAll('“', '「')
      .replaceAll('”', '」');
    const path = join(TRADITIONAL, name);
    // Another Metro may be reading it.
    if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
  }
};
