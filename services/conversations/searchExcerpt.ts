import { normalizeSearchText } from '@/utils/normalizeSearchText';
import { collapseWhitespace } from '@/utils/text';

// The group keeps the separators in the result of `split`, where they alternate with the words.
const SEPARATOR_PATTERN = /([^\p{L}\p{M}\p{N}]+)/u;
// A match within this many tokens is visible in a result's three lines without a cut.
const MAX_UNCUT_TOKEN_COUNT = 20;
const LEADING_TOKEN_COUNT = 10;
const MAX_TOKEN_COUNT = 80;

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Returns `body` from shortly before its first match. As on the server, the last word of `query` is a prefix. */
export function createSearchExcerpt(body: string, query: string): ExcerptSegment[] {
  const queryWords = normalizeSearchText(query)
    .split(SEPARATOR_PATTERN)
    .filter((token) => token !== '' && !SEPARATOR_PATTERN.test(token));
  const prefix = queryWords.at(-1);

  function matchesQuery(token: string): boolean {
    const word = normalizeSearchText(token);
    return prefix !== undefined && (word.startsWith(prefix) || queryWords.includes(word));
  }

  const tokens = collapseWhitespace(body).split(SEPARATOR_PATTERN);
  const matchIndex = tokens.findIndex(matchesQuery);
  const startIndex = matchIndex > MAX_UNCUT_TOKEN_COUNT ? matchIndex - LEADING_TOKEN_COUNT : 0;
  const segments: ExcerptSegment[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  for (const text of tokens.slice(startIndex, startIndex + MAX_TOKEN_COUNT)) {
    const isMatch = matchesQuery(text);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  }
  return segments;
}
