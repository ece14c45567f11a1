/** Undefined for text that is not JSON, such as a captive portal's page or a damaged value. */
export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
