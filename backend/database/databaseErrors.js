const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
];
// SQLSTATE: connection exception, too many connections, server shutdown, database not accepting.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08(?!P01)...|53300|57P0.|55000)$/;
// pg and knex report these without a code.
const LOST_CONNECTION_PATTERN =
  /Connection (terminated|ended)|not queryable|timeout (expired|exceeded)/;

export function isDatabaseUnavailableError(error) {
  return (
    error.name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error) {
  return error.code === '23505';
}

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}
