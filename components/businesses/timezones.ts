/** Brazil's four offsets. `timezone` is the zone stored; those of `equivalentCities` have the same time. */
export const TIMEZONE_GROUPS = [
  {
    name: 'brasilia',
    offset: 'UTC−3',
    timezone: 'America/Sao_Paulo',
    equivalentCities: ['Araguaina', 'Bahia', 'Belem', 'Fortaleza', 'Maceio', 'Recife', 'Santarem'],
  },
  {
    name: 'amazon',
    offset: 'UTC−4',
    timezone: 'America/Manaus',
    equivalentCities: ['Boa_Vista', 'Campo_Grande', 'Cuiaba', 'Porto_Velho'],
  },
  { name: 'acre', offset: 'UTC−5', timezone: 'America/Rio_Branco', equivalentCities: ['Eirunepe'] },
  { name: 'noronha', offset: 'UTC−2', timezone: 'America/Noronha', equivalentCities: [] },
] as const;

/** Undefined for a zone outside Brazil. */
export function findTimezoneGroup(timezone: string): (typeof TIMEZONE_GROUPS)[number] | undefined {
  return TIMEZONE_GROUPS.find(
    (group) =>
      group.timezone === timezone || group.equivalentCities.some((city) => `America/${city}` === timezone),
  );
}

export function getDefaultTimezone(deviceTimezone: string): string {
  return (findTimezoneGroup(deviceTimezone) ?? TIMEZONE_GROUPS[0]).timezone;
}
