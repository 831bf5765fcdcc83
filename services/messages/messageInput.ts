import type { Colleague, UserSummary } from '@/services/api/types';
import { countCharacters, formatCount } from '@/utils/text';

const MAX_BODY_LENGTH = 10_000;
const MAX_SUGGESTION_COUNT = 10;

// An "@" that starts a word, and at most two words of a name after it.
const MENTION_QUERY_PATTERN = /(?:^|\s)@((?:[^\s@]{1,30}(?: [^\s@]{0,30})?)?)$/;

/** Returns why the server would refuse `text`, in the user's words, or null. */
export function getBodyError(text: string): string | null {
  if (text.includes('\0')) return "This text contains an invisible character that can't be sent.";
  const excessCount = countCharacters(text) - MAX_BODY_LENGTH;
  return excessCount > 0
    ? `A message can have up to 10,000 characters. Remove ${formatCount(excessCount, 'character')}.`
    : null;
}

/** Returns the partial name that is being typed after an "@" at `cursorIndex`, or null. */
export function findMentionQuery(text: string, cursorIndex: number): string | null {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, cursorIndex))?.[1] ?? null;
}

/** Selects from the `members` whose name contains `query`, those with a word that starts with it first. */
export function selectSuggestions<User extends UserSummary>(
  members: User[],
  query: string,
): User[] {
  const startsWord = ({ displayName }: User) =>
    ` ${displayName}`.toLowerCase().includes(` ${query}`.toLowerCase());
  // The search ignores a trailing space, so a completed mention would suggest itself again.
  const candidates = members.filter(({ displayName }) => query !== `${displayName} `);
  return candidates
    .sort((first, second) => Number(startsWord(second)) - Number(startsWord(first)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Adds the job title when one of `members` has the same name, so that only `user` is mentioned. */
export function getMentionName(user: Colleague, members: UserSummary[]): string {
  const { id, displayName, jobTitle } = user;
  const isAmbiguous = members.some((other) => other.id !== id && other.displayName === displayName);
  return isAmbiguous && jobTitle ? `${displayName} (${jobTitle})` : displayName;
}

/** Replaces the partial name before `cursorIndex` with `displayName`. */
export function completeMention(text: string, cursorIndex: number, displayName: string): string {
  const mentionIndex = text.lastIndexOf('@', cursorIndex - 1);
  const suffix = text.slice(cursorIndex).replace(/^ /, '');
  return `${text.slice(0, mentionIndex)}@${displayName} ${suffix}`;
}
