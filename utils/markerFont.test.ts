import { canRenderInMarkerFont } from './markerFont';

test.each([
  ['Café Zoë’s “menu”', true],
  ['Książka', false],
  ['Студия', false],
  ['₹500', false],
])('the marker font covers "%s": %s', (text, expected) => {
  expect(canRenderInMarkerFont(text)).toBe(expected);
});
