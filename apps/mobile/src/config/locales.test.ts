import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ERRORS, LANGUAGE_CODES } from '@mvm/protocol';
import { describe, expect, it } from 'vitest';

const LOCALES = join(import.meta.dirname, 'locales');
const SOURCE = join(import.meta.dirname, '..');
const PLURAL = /_(zero|one|two|few|many|other)$/;

const raw = (language, name) => readFileSync(join(LOCALES, language, `${name}.json`), 'utf8');
const read = (language, name) => JSON.parse(raw(language, name));
const stem = (key) => key.replace(PLURAL, '');
const stems = (catalogue) => [...new Set(Object.keys(catalogue).map(stem))].sort();
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

const source = readdirSync(SOURCE, { recursive: true })
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .map((path) => readFileSync(join(SOURCE, path), 'utf8'))
  .join('\n');

/** Keys that the source builds, as `error.${code}` does. */
const builtKeys = [...source.matchAll(/`((?:[\w.:]|\${[^}`]+})+)`/g)]
  .map(([, template]) => template.replace(/^\w+:/, '').split(/\${[^}]+}/))
  .filter((parts) => /\w\.|\.\w/.test(parts.join(' ')))
  .map((parts) => new RegExp(`^${parts.map((part) => part.replaceAll('.', '\\.')).join('\\w+')}$`));

const isUsed = (key) => new RegExp(`['":]${key}['"]`).test(source) || builtKeys.some((built) => built.test(key));

describe.each(readdirSync(join(LOCALES, 'en')).map((file) => file.replace('.json', '')))('the %s catalogue', (name) => {
  const english = read('en', name);

  it('holds no key that the app never shows', () => {
    expect(stems(english).filter((key) => !isUsed(key))).toEqual([]);
  });

  describe.each(readdirSync(LOCALES))('in %s', (language) => {
    const catalogue = read(language, name);

    it('has the keys that English has, each once', () => {
      expect(LANGUAGE_CODES).toContain(language);
      expect(stems(catalogue)).toEqual(stems(english));
      expect(raw(language, name).match(/^ {2}"/gm) ?? []).toHaveLength(Object.keys(catalogue).length);
    });

    it('keeps every placeholder, and leaves no text empty', () => {
      for (const [key, text] of Object.entries(catalogue)) {
        expect(text.trim(), key).not.toBe('');
        expect(placeholders(text), key).toEqual(placeholders(english[key] ?? english[`${stem(key)}_other`]));
      }
    });

    it('has each plural form that the language needs for everyday numbers', () => {
      const rules = new Intl.PluralRules(language);
      const forms = new Set([0, 1, 2, 5, 11, 100].map((count) => rules.select(count)));
      const plurals = Object.keys(english).filter((key) => PLURAL.test(key));
      const needed = plurals.flatMap((key) => [...forms].map((form) => `${stem(key)}_${form}`));
      expect(needed.filter((key) => !(key in catalogue))).toEqual([]);
    });
  });
});

it('has words for every refusal of the server', () => {
  const english = read('en', 'app');
  expect(Object.keys(ERRORS).filter((code) => !english[`error.${code}`])).toEqual([]);
});
