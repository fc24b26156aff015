// Hermes has only Collator, DateTimeFormat and NumberFormat, and not all of these.
const kept = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!kept.includes(name)) delete Intl[name];
}
for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
  delete prototype.formatRange;
  delete prototype.formatRangeToParts;
}
delete Intl.NumberFormat.prototype.formatToParts;
