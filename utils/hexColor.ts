/** Accepts three or six digits in any case, with or without `#`. Returns `#RRGGBB`, or null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\dA-F]{3}|[\dA-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
