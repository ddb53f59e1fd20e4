import { pino } from 'pino';

// The message of a PostgreSQL data exception quotes the value that caused it.
const DATA_EXCEPTION_SQLSTATE_PATTERN = /^22...$/;

// Other properties of driver errors, such as pg's `detail`, can hold row values.
function serializeError({ name, code, message, stack, cause, routine }) {
  if (DATA_EXCEPTION_SQLSTATE_PATTERN.test(code)) return { name, code, routine };
  return { name, code, message, stack, causeCode: cause?.code };
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
