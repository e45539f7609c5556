/** Parses a stored value. A missing or corrupt one reads as null. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
