// Finds what a built script or style sheet uses that one of the oldest supported browsers lacks.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { CompatData, Identifier } from '@mdn/browser-compat-data';
import { parse } from 'acorn';
import { simple } from 'acorn-walk';
import browserslist from 'browserslist';
import { transformSync } from 'esbuild';
import { ROOT } from '../../scripts/setup/run.ts';

const { api, css, javascript } = createRequire(import.meta.url)('@mdn/browser-compat-data') as CompatData;

/** Browserslist's names, as MDN's data and esbuild have them. */
const NAMES = {
  ios_saf: { mdn: 'safari_ios', esbuild: 'ios' },
  safari: { mdn: 'safari', esbuild: 'safari' },
  chrome: { mdn: 'chrome', esbuild: 'chrome' },
  edge: { mdn: 'edge', esbuild: 'edge' },
  samsung: { mdn: 'samsunginternet_android', esbuild: undefined },
  firefox: { mdn: 'firefox', esbuild: 'firefox' },
};

const byVersion = (a: string, b: string) => a.localeCompare(b, 'en', { numeric: true });
const listed = browserslist(undefined, { path: join(ROOT, 'apps/mobile') }).map((entry) => entry.split(/[ -]/));

export const OLDEST = [...new Set(listed.map(([name]) => name))].map((name) => ({
  ...NAMES[name],
  version: listed.flatMap(([other, version]) => (other === name ? version : [])).sort(byVersion)[0],
}));

/** The version from which a browser has had a feature, under its own name and with no setting changed. */
function since(feature: Identifier, browser: string): string | undefined {
  const statements = [feature.__compat?.support[browser] ?? []].flat();
  const usable = statements.filter(
    ({ version_added, version_removed, flags, prefix, alternative_name }) =>
      /\d/.test(String(version_added)) &&
      !flags &&
      !prefix &&
      !alternative_name &&
      (!version_removed || statements.length > 1),
  );
  return usable.map(({ version_added }) => version_added.replace('≤', '')).sort(byVersion)[0];
}

/**
 * What came after one of the oldest browsers. What a browser lacks to this day doesn't count, since running today's
 * browsers shows that.
 */
const isTooNew = (feature: Identifier) =>
  OLDEST.some(({ mdn, version }) => byVersion(since(feature, mdn) ?? version, version) > 0);

const membersOf = (owner: Identifier) => Object.entries(owner).filter(([name]) => name !== '__compat');
const owners = Object.entries({ ...api, ...javascript.builtins });

/** As they are written in code: `structuredClone`, `Object.groupBy`, `navigator.wakeLock`. */
const NAMED = new Map<string, Identifier>([
  ...membersOf(api.Window),
  ...owners,
  ...owners.flatMap(([owner, members]) =>
    membersOf(members).map(([name, feature]) => {
      const object = /^(Navigator|Document|Crypto|Performance)$/.test(owner) ? owner.toLowerCase() : owner;
      return [`${object}.${name.replace(/_static$/, '')}`, feature] as const;
    }),
  ),
]);

/** The first version of a browser that has all of these. */
export const firstWith = (names: string[], browser: string) =>
  names
    .map((name) => since(NAMED.get(name), browser))
    .sort(byVersion)
    .at(-1);

/** A built script has no types, so a method counts by its name alone, if nothing older goes by that name. */
const METHOD_OWNERS =
  /^(Array|String|Set|Map|Promise|RegExp|Node|Element|HTMLElement|Blob|Response|URLSearchParams|AbortSignal|CanvasRenderingContext2D)$/;
const isStatic = (owner: string, { __compat }: Identifier) =>
  owner in javascript.builtins && !/prototype/.test(String(__compat?.spec_url));
const methods = owners.flatMap(([owner, members]) =>
  membersOf(members).map(([name, feature]) => ({
    owner,
    name,
    isNew: isTooNew(feature),
    isStatic: isStatic(owner, feature),
  })),
);
const oldNames = new Set(methods.flatMap(({ name, isNew }) => (isNew ? [] : name)));
const NEW_METHODS = new Set(
  methods.flatMap(({ owner, name, isStatic }) =>
    METHOD_OWNERS.test(owner) && !isStatic && !oldNames.has(name) ? name : [],
  ),
);

const GLOBAL = /^(window|globalThis|self)\./;
const pathOf = (node): string | undefined =>
  node.type === 'MemberExpression' && !node.computed
    ? `${pathOf(node.object)}.${node.property.name}`.replace(GLOBAL, '')
    : node.name;

/** Its helpers have the names of an array's methods. `Object.keys(x)` gives an array. */
const isIterator = (node) =>
  node?.type === 'CallExpression' &&
  (node.arguments.length > 0 ? /^matchAll$/ : /^(keys|values|entries)$/).test(node.callee.property?.name);

/** Also in text, from which an expression may be built at run time. */
const PATTERNS = [
  [/\(\?<[=!]/, 'lookbehind', javascript.regular_expressions.lookbehind_assertion],
  [/\(\?(?:[ims]+(?:-[ims]+)?|-[ims]+):/, 'regular expression modifier', javascript.regular_expressions.modifier],
] as const;

/** esbuild rewrites these for a rare bug, and for the newest Unicode tables. The browsers parse both. */
const HARMLESS = { 'function-or-class-property-access': true, 'regexp-unicode-property-escapes': true };

function hasNewSyntax(code: string): boolean {
  const target = OLDEST.flatMap(({ esbuild, version }) => (esbuild ? esbuild + version : []));
  const [asItIs, lowered] = ['esnext', target].map(
    (to) => transformSync(code, { target: to, supported: HARMLESS }).code,
  );
  return asItIs !== lowered;
}

export function tooNewInScript(code: string): string[] {
  const found = new Set<string>(hasNewSyntax(code) ? ['syntax'] : []);
  for (const [pattern, name, feature] of PATTERNS) if (isTooNew(feature) && pattern.test(code)) found.add(name);

  function named(node) {
    const path = pathOf(node);
    if (NAMED.has(path) && isTooNew(NAMED.get(path))) found.add(path);
  }
  function called({ callee, arguments: [, flags] }) {
    const name = callee.property?.name;
    if (NEW_METHODS.has(name)) found.add(`.${name}()`);
    if (isIterator(callee.object) && javascript.builtins.Iterator[name] && isTooNew(javascript.builtins.Iterator[name]))
      found.add(`iterator.${name}()`);
    if (callee.name === 'RegExp' && /v/.test(flags?.value ?? '') && isTooNew(javascript.builtins.RegExp.unicodeSets))
      found.add('v flag');
  }
  const visitors = { Identifier: named, MemberExpression: named, CallExpression: called, NewExpression: called };
  // With its own names shortened, none is taken for a browser's.
  const shortened = transformSync(code, { minifyIdentifiers: true, format: 'esm' }).code;
  simple(parse(shortened, { ecmaVersion: 'latest', sourceType: 'module' }), visitors);
  return [...found].sort();
}

/** Properties, their keywords, functions, units, selectors and at-rules. */
export function tooNewInStyles(sheet: string): string[] {
  const uses = (pattern: RegExp, featureOf: (...names: string[]) => Identifier | undefined) =>
    [...sheet.matchAll(pattern)].flatMap(([text, ...names]) => {
      const feature = featureOf(...names);
      return feature && isTooNew(feature) ? text : [];
    });
  const found = [
    ...uses(/(?<=[{;]\s*)([a-z-]+)(?=:)/g, (name) => css.properties[name]),
    ...uses(/(?<=[{;]\s*)([a-z-]+): ?([a-z-]+)/g, (name, keyword) => css.properties[name]?.[keyword]),
    ...uses(/(?<=[ :,(])([a-z-]+)\(/g, (name) => css.types[name] ?? css.types.color[name]),
    ...uses(
      /(?<=\d)(r?lh|r?cap|cq[whib])\b/g,
      (unit) => css.types.length[unit] ?? css.types.length.container_query_length_units,
    ),
    ...uses(/::?([a-z-]+)(?=[^;{}]*\{)/g, (name) => css.selectors[name]),
    ...uses(/@([a-z-]+)/g, (name) => css['at-rules'][name]),
  ];
  return [...new Set(found)].sort();
}
