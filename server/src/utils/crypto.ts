import { createHmac, hash, randomBytes } from 'node:crypto';

/** 192 random bits as 32 URL-safe characters. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** For random tokens, which are too long to guess and so need no secret. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For guessable values, such as addresses and 6-digit codes. */
export function computeHmac(secret: string, ...parts: unknown[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
