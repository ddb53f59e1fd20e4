/** Returns `value` without trailing slashes. With `isRelease`, only an https URL is accepted. */
export function parseApiUrl(value = '', { isRelease }) {
  const schemes = isRelease ? ['https'] : ['http', 'https'];
  const [, scheme] = /^(\w+):\/\/[^\s/?#][^\s?#]*$/.exec(value) ?? [];
  if (!schemes.includes(scheme)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's ${schemes.join(' or ')} URL, but is "${value}"`,
    );
  }
  return value.replace(/\/+$/, '');
}
