import { createHmac, timingSafeEqual } from 'node:crypto';
import { getCurrentUtcDay } from '../../utcDay';

function signDay(secret: string, utcDay: number): string {
  return createHmac('sha256', secret).update(`relay-pass:${utcDay}`).digest('base64url');
}

/** Every subscriber gets the same pass on a given UTC day, so a pass identifies nobody. */
export function issuePass(secret: string): string {
  return signDay(secret, getCurrentUtcDay());
}

/** Accepts today's and yesterday's pass. */
export function isValidPass(secret: string, pass: string): boolean {
  const today = getCurrentUtcDay();
  const actual = Buffer.from(pass);
  return [today, today - 1].some((day) => {
    const expected = Buffer.from(signDay(secret, day));
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  });
}
