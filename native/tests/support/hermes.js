// Takes away what Node has and the phones' engine may lack, so that code which leans on it fails here first.
const ABSENT = [
  [Intl, 'PluralRules RelativeTimeFormat ListFormat DisplayNames Locale Segmenter supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [Array.prototype, 'toSorted'],
  [Array, 'fromAsync'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Set.prototype, 'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom'],
  [String.prototype, 'isWellFormed toWellFormed'],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    'map filter flatMap find some every reduce take drop forEach toArray',
  ],
  [global, 'crypto'],
];

for (const [holder, names] of ABSENT) for (const name of names.split(' ')) delete holder[name];
