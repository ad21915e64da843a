const PERSONAL = [
  /[^\s@"'<>]+@[^\s@"'<>]+/g, // e-mail addresses
  /\?\S+/g, // query strings
  /"[^"]*"/g, // quoted values, which may be what somebody typed
  /[\w-]{20,}/g, // tokens and ids
  /\+?\d[\d\s().-]{5,}\d/g, // phone numbers and coordinates
];

/** A copy of an error with its stack, but nothing in its message that could name a person. */
export function scrubbed(error) {
  const message = PERSONAL.reduce(
    (text, pattern) => text.replace(pattern, '…'),
    String(error?.message ?? ''),
  );
  const copy = Object.assign(new Error(message), { name: error?.name ?? 'Error' });
  const frames = (error?.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  copy.stack = [`${copy.name}: ${message}`, ...frames].join('\n');
  return copy;
}
