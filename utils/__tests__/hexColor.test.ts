import { parseHexColor } from '../hexColor';

test.each([
  ['#1A2B3C', '#1A2B3C'],
  [' 1a2b3c ', '#1A2B3C'],
  ['#fa0', '#FFAA00'],
])('%j is read as %s', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test.each(['', '#12345', '#1A2B3C4D', 'red', '#GGGGGG'])('%j is not a color', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
