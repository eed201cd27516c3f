/** Drizzle wraps the driver's error, which carries the SQLSTATE or the socket's error code. */
export function rootCause(error: Error): Error & { code?: string; constraint?: string } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

const UNREACHABLE_CODE =
  /^(08...|53300|57P0.|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
const UNREACHABLE_MESSAGE = /Connection terminated|timeout|not queryable/;

export function isDatabaseUnreachable(error: Error): boolean {
  const { code, message } = rootCause(error);
  return code ? UNREACHABLE_CODE.test(code) : UNREACHABLE_MESSAGE.test(message);
}

export function isDuplicate(error: Error): boolean {
  return rootCause(error).code === '23505';
}

/** The request named something that does not exist, or that was deleted while it ran. */
export function isDanglingReference(error: Error): boolean {
  return rootCause(error).code === '23503';
}
