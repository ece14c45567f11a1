import { InvalidInput } from '../records/validation';

/** A backend's address as typed, brought to one spelling. Anything but https is refused. */
export function parseBackendUrl(typed: string): string {
  const text = typed.replace(/\s+/g, '');
  if (!text) throw new InvalidInput("Enter your backend's address.");

  const scheme = /^([a-z][a-z0-9+.-]*):\//i.exec(text)?.[1]?.toLowerCase();
  if (scheme === 'http') {
    throw new InvalidInput('The address must start with https://. Plain http is not encrypted.');
  }
  if (scheme && scheme !== 'https') throw new InvalidInput('The address must start with https://.');

  const address = scheme ? text : `https://${text}`;
  let url: URL;
  try {
    url = new URL(address);
  } catch {
    throw new InvalidInput('This is not a web address. It should look like https://example.org.');
  }
  if (url.username || url.password) {
    throw new InvalidInput('Leave the name and password out of the address.');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
