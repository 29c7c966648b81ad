import { getDefaultTimezone } from '../timezones';

test.each([
  ['America/Cuiaba', 'America/Manaus'],
  ['America/Recife', 'America/Sao_Paulo'],
  ['America/Rio_Branco', 'America/Rio_Branco'],
  ['Europe/Lisbon', 'America/Sao_Paulo'],
])('a phone in %s proposes %s', (deviceTimezone, expectedTimezone) => {
  expect(getDefaultTimezone(deviceTimezone)).toBe(expectedTimezone);
});
