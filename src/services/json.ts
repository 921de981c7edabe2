/** Returns null when `text` is null or not JSON. */
export function parseJson<T>(text: string | null): T | null {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}
