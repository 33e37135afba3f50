import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Without 0, O, 1, I and L, which are misread when a code is dictated.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = groups =>
  Array.from({ length: groups }, () =>
    Array.from(
      { length: 4 },
      () => CODE_LETTERS[randomInt(CODE_LETTERS.length)],
    ).join(''),
  ).join('-');

// Keyboards differ in how they compose Hangul.
export const hashPassword = password => hash(password.normalize('NFC'));

// With no hash it still does the work, so timing does not tell which accounts exist.
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? verify(passwordHash, password.normalize('NFC'))
    : hashPassword(password).then(() => false);
