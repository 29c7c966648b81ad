export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches a typing slip before a request is sent. The server makes the exact check. */
export function isPlausibleEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim());
}
