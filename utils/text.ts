/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)].map(([letter]) => letter?.toUpperCase()).join('');
}

/** Formats `count` with the matching form of a noun: "1 day", "2.5 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Counts as the server's length limits do: code points, without surrounding whitespace. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Fits a label into a sentence. A leading abbreviation, as in "IT training", is unchanged. */
export function lowercaseInitial(label: string): string {
  return label.replace(/^\p{Lu}(?!\p{Lu})/u, (initial) => initial.toLowerCase());
}

/** Lists `words` as "a, b or c". */
export function joinWords(words: string[], conjunction: 'and' | 'or'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

export function getFirstName(name: string): string {
  const [firstName = name] = name.split(' ');
  return firstName;
}

/** Joins the parts that are present with middle dots: "Team lead · Operations". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces line breaks and repeated spaces with one space, for a preview. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
