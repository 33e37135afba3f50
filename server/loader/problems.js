import { megabytes } from './limits.js';

// Why a whole file is not loaded.
export class Refusal extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

// Why one row is left out. It is no Error, since a file can hold millions of
// bad rows and each stack trace costs more than reading the row.
export class BadRow {
  constructor(message) {
    this.message = message;
  }
}

export const checkSize = (what, bytes, limit) => {
  if (bytes > limit) {
    throw new Refusal(
      'too_large',
      `${what} is ${megabytes(bytes)}, over the limit of ${megabytes(limit)}`,
    );
  }
};

export const checkCount = (holder, things, count, limit) => {
  if (count > limit) {
    throw new Refusal(
      'too_large',
      `${holder} holds more than ${limit.toLocaleString('en')} ${things}`,
    );
  }
};

export const damaged = cause =>
  new Refusal('damaged', `The file is damaged (${cause}). Download it again`);

// For errors of the zip, XML and JSON libraries. The system's own pass through.
export const asDamage = error =>
  error instanceof Refusal || error.syscall
    ? error
    : damaged(error.message.split('\n')[0]);
