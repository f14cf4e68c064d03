// Node has these APIs and Hermes lacks them on at least one platform.
const MISSING_APIS: [owner: object, names: string[]][] = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

for (const [owner, names] of MISSING_APIS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
