import { memoize } from './memoize';

// Characters that Unicode normalization does not decompose.
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

// Excludes the marks that are part of a letter in scripts such as Devanagari and Japanese.
const ACCENT_PATTERN = /[\u0300-\u036F]/g;

const normalizeSearchText = memoize((text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC'),
);

/** Returns the items in whose texts every word of `query` occurs, ignoring case and accents. */
export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getTexts: (item: Item) => string[],
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const texts = getTexts(item).map(normalizeSearchText);
    return words.every((word) => texts.some((text) => text.includes(word)));
  });
}
