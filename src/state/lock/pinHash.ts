import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

/** About 250 ms on Hermes. Each hash records its own count, so this value can change. */
const ITERATION_COUNT = 3000;
const SALT_BYTE_COUNT = 16;
const MAX_BLOCKING_TIME_MS = 50;

export interface PinHash {
  pinLength: number;
  salt: string;
  iterationCount: number;
  digest: string;
}

async function deriveDigest(pin: string, salt: string, iterationCount: number): Promise<string> {
  const options = { c: iterationCount, asyncTick: MAX_BLOCKING_TIME_MS };
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, options));
}

export async function hashPin(pin: string): Promise<PinHash> {
  if (!/^\d+$/.test(pin) || pin.length < MIN_PIN_LENGTH || pin.length > MAX_PIN_LENGTH) {
    throw new RangeError(`pin must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  }
  const salt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  const digest = await deriveDigest(pin, salt, ITERATION_COUNT);
  return { pinLength: pin.length, salt, iterationCount: ITERATION_COUNT, digest };
}

export async function matchesPinHash(pin: string, hash: PinHash): Promise<boolean> {
  return (await deriveDigest(pin, hash.salt, hash.iterationCount)) === hash.digest;
}
