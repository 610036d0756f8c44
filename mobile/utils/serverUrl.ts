import { z } from 'zod';
import { normalizeDigits } from './parseDecimal';

const SERVER_URL_PATTERN = /^(?:(https?):\/\/)?([\w-]+(?:\.[\w-]+)*|\[[a-f\d:]+\])(:\d+)?(\/[^\s?#]*)?$/i;
const PRIVATE_IPV4_PATTERN = /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_NAME_PATTERN = /^[\w-]+$|\.local$/;

/** A URL parser would read a mistyped address such as "192.168.1" as another one. */
function isMalformedIpv4(host: string): boolean {
  return /(^|\.)\d+$/.test(host) && !z.ipv4().safeParse(host).success;
}

/**
 * Converts a typed server address to a base URL without a trailing slash, or returns null if it is invalid.
 * Without a scheme, a host on the local network gets http and every other host gets https.
 */
export function parseServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(normalizeDigits(text).trim());
  if (match === null) return null;
  const [, typedScheme, typedHost = '', portSuffix = '', path = ''] = match;
  const host = typedHost.toLowerCase();
  const isLocalHost = PRIVATE_IPV4_PATTERN.test(host) || LOCAL_NAME_PATTERN.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLocalHost ? 'http' : 'https');
  const serverUrl = `${scheme}://${host}${portSuffix}${path.replace(/\/+$/, '')}`;
  return URL.canParse(serverUrl) && !isMalformedIpv4(host) ? serverUrl : null;
}
