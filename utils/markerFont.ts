// The character map of Permanent Marker.
const MARKER_TEXT_PATTERN = /^[ -~\u00A0-\u00FFıŁłŒœŠšŸŽž–—‘’‚“”„•…‹›€]*$/;

export function canRenderInMarkerFont(text: string): boolean {
  return MARKER_TEXT_PATTERN.test(text);
}
