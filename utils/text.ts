/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, ...rest.slice(-1)].map(([letter]) => letter?.toUpperCase()).join('');
}

/** Formats `count` with the matching form of a noun: "1 day", "2.5 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function getFirstName(name: string): string {
  const [firstName = name] = name.split(' ');
  return firstName;
}

/** Joins the parts that are present with middle dots: "Team lead · Operations". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
