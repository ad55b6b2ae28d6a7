import { pbkdf2Sync } from 'node:crypto';
import { hashPin, matchesPinHash } from './pinHash';

test('the digest is PBKDF2-HMAC-SHA256 with 3,000 iterations', async () => {
  const { salt, digest } = await hashPin('2468');
  expect(digest).toBe(pbkdf2Sync('2468', salt, 3000, 32, 'sha256').toString('hex'));
});

test('two hashes of one PIN differ', async () => {
  expect((await hashPin('2468')).digest).not.toBe((await hashPin('2468')).digest);
});

test.each([
  ['002468', true],
  ['002469', false],
  ['2468', false],
])('%s matches the hash of 002468: %s', async (pin, expectedResult) => {
  expect(await matchesPinHash(pin, await hashPin('002468'))).toBe(expectedResult);
});

test('a hash is verified with its own iteration count', async () => {
  const digest = pbkdf2Sync('2468', 'salt', 10, 32, 'sha256').toString('hex');
  expect(await matchesPinHash('2468', { salt: 'salt', iterationCount: 10, digest })).toBe(true);
});

test.each(['123', '1234567', '12a4'])('%s is not a valid PIN', async (pin) => {
  await expect(hashPin(pin)).rejects.toThrow('4 to 6 digits');
});
