import { formatTaxId } from '../taxId';

test.each([
  ['28001238938', '280.012.389-38'],
  [' 280 012 389 38 ', '280.012.389-38'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
  ['280.012', '280.012'],
  ['', ''],
])('formatTaxId(%j) is %j', (text, expectedText) => {
  expect(formatTaxId(text)).toBe(expectedText);
});
