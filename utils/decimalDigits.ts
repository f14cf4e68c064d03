// The code point of zero in the Arabic, Persian, Devanagari, Bengali, Thai and Myanmar scripts.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Converts the digits of localized keypads, including full-width digits, to ASCII. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    // Only the full-width block is normalized, because NFKC would also turn ² into 2.
    if (codePoint >= 0xff01 && codePoint <= 0xff5e) return character.normalize('NFKC');
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
