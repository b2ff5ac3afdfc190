// Node has these APIs and Hermes does not. Code that depends on one must fail in tests too.
for (const name of [
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
]) {
  delete Intl[name]
}
delete globalThis.crypto
