import { randomInt } from 'node:crypto';
import { z } from 'zod';

/** Without 0, O, 1, I and L, which people confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

export function generateVoucherCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** The only part of a code that a business may see or search by. */
export function getCodeLastFour(code: string): string {
  return code.slice(-4);
}

/** A typed code: case, spaces and hyphens are ignored. */
export const voucherCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\p{Dash}]/gu, '').toUpperCase())
  .regex(/^[0-9A-Z]{8}$/, 'must be 8 letters or digits');
