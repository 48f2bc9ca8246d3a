import { z } from 'zod';
import { defineRequest } from '../definitions';
import { LinkError } from '../errors';

export const MAX_URL_LENGTH = 8000;
/** The receiver keeps the newest unanswered links. */
export const MAX_PENDING_LINK_COUNT = 20;

const WEB_SCHEME = /^https?:\/\//i;
/** A dotted host name with an optional port, as people type it: `example.com/page`. */
const BARE_ADDRESS = /^[^\s/:@?#.]+(\.[^\s/:@?#.]+)+(:\d+)?([/?#]|$)/;
const URL_IN_TEXT = /https?:\/\/[^\s<>"“”「」、。，]+/i;

/** Returns the serialized form of an absolute http or https URL, or null for any other text. */
function normalizeWebUrl(text: string): string | null {
  if (!WEB_SCHEME.test(text)) return null;
  try {
    return new URL(text).href;
  } catch {
    return null;
  }
}

/** Parses a typed address, adding `https://` if needed. Throws `link_invalid` or `link_too_long`. */
export function parseWebUrl(input: string): string {
  const text = input.trim();
  const url = normalizeWebUrl(BARE_ADDRESS.test(text) ? `https://${text}` : text);
  if (url === null) throw new LinkError('link_invalid', 'input is not an http or https URL');
  if (url.length > MAX_URL_LENGTH) {
    throw new LinkError('link_too_long', `${url.length} characters exceed ${MAX_URL_LENGTH}`);
  }
  return url;
}

/** Returns the first http or https URL in `text`, without the punctuation that surrounds it. */
export function findWebUrl(text: string): string | null {
  const match = URL_IN_TEXT.exec(text)?.[0];
  if (match === undefined) return null;
  if (match === text.trim()) return normalizeWebUrl(match);
  const trailingPunctuation = match.includes('(') ? /[.,;:!?']+$/ : /[.,;:!?')]+$/;
  return normalizeWebUrl(match.replace(trailingPunctuation, ''));
}

/** The host that `url` really opens, which user information before an `@` could disguise. */
export function getUrlHost(url: string): string {
  return new URL(url).host.replace(/^www\./, '');
}

/** Either direction. The answer means that the link awaits its user's click. */
export const offerLink = defineRequest({
  type: 'links.offer',
  feature: 'links',
  params: z.object({
    url: z
      .string()
      .max(MAX_URL_LENGTH)
      .refine((url) => normalizeWebUrl(url) !== null),
  }),
  result: z.null(),
  isIdempotent: false,
});
