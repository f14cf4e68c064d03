import { colors, type ColorName } from './designTokens';

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  onCanvas: ['canvasTop', 'canvasRaised', 'hole', 'overdue'],
  onCanvasSecondary: ['canvasTop'],
  text: ['kraftBottom', 'surface', 'input', 'sticker'],
  textSecondary: ['kraftBottom', 'surface'],
  placeholder: ['input', 'surface'],
  primary: ['kraftBottom', 'surface'],
  amount: ['kraftBottom', 'surface'],
  error: ['kraftBottom'],
  success: ['kraftBottom', 'surface'],
  sticker: ['overdue'],
  onPrimary: ['primary', 'destructive', 'success', 'error', 'toast'],
  onBrass: ['brass'],
  onLeather: ['leatherTop'],
  brassLight: ['leatherTop', 'toast'],
};

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(colorName: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(colors[colorName as ColorName].slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

test.each(PAIRS)('%s on %s has a contrast ratio of at least 4.5', (text, background) => {
  const luminances = [getLuminance(text) + 0.05, getLuminance(background) + 0.05];
  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
});
