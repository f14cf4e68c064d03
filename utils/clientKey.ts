/**
 * Returns the value on which client names are unique: case and spacing are ignored, and accents
 * are significant. It is stored in `clients.nameKey`, so a change here requires a migration.
 */
export function getClientKey(name: string): string {
  // The round trip through upper case folds ß with ss and ς with σ.
  return name
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFC');
}
