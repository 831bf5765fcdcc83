import { tokenize } from 'linkifyjs';

import type { UserSummary } from '@/services/api/types';

export type BodySegment =
  | { kind: 'text'; text: string }
  | { kind: 'link'; text: string; url: string }
  | { kind: 'mention'; text: string; userId: string };

// Other schemes can open local files or run actions in other apps.
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

/** Splits `body` into plain text, links and the mentions of `mentionedUsers`. */
export function parseBody(body: string, mentionedUsers: UserSummary[]): BodySegment[] {
  return tokenize(body).flatMap((token): BodySegment[] => {
    const text = token.toString();
    const url = token.toHref('https');
    if (token.isLink && OPENABLE_URL_PATTERN.test(url)) return [{ kind: 'link', text, url }];
    return parseMentions(text, mentionedUsers);
  });
}

function parseMentions(text: string, users: UserSummary[]): BodySegment[] {
  // Longest name first, so that "@Ann Lee" is not read as "@Ann".
  const [user, ...otherUsers] = [...users].sort(
    (first, second) => second.displayName.length - first.displayName.length,
  );
  if (text === '') return [];
  if (!user) return [{ kind: 'text', text }];

  const mention: BodySegment = { kind: 'mention', text: `@${user.displayName}`, userId: user.id };
  const [firstPart = '', ...laterParts] = text.split(mention.text);
  return [
    ...parseMentions(firstPart, otherUsers),
    ...laterParts.flatMap((part) => [mention, ...parseMentions(part, otherUsers)]),
  ];
}
