// Takes away what Node has and a phone's engine lacks, so that a missing polyfill fails here as it would there.
for (const name of ['PluralRules', 'Segmenter', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale']) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(globalThis, 'crypto');

// React Native sets this up in a part that its preset leaves out.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
