import { type Gemoji, gemoji } from 'gemoji';

export type Emoji = Gemoji;

/** The values are gemoji's category names. */
export const EMOJI_CATEGORIES = [
  { value: 'Smileys & Emotion', label: 'Smileys' },
  { value: 'People & Body', label: 'People' },
  { value: 'Animals & Nature', label: 'Nature' },
  { value: 'Food & Drink', label: 'Food' },
  { value: 'Travel & Places', label: 'Travel' },
  { value: 'Activities', label: 'Activities' },
  { value: 'Objects', label: 'Objects' },
  { value: 'Symbols', label: 'Symbols' },
  { value: 'Flags', label: 'Flags' },
] as const;

export const SKIN_TONES = [
  { modifier: '', label: 'Default' },
  { modifier: '\u{1F3FB}', label: 'Light' },
  { modifier: '\u{1F3FC}', label: 'Medium-light' },
  { modifier: '\u{1F3FD}', label: 'Medium' },
  { modifier: '\u{1F3FE}', label: 'Medium-dark' },
  { modifier: '\u{1F3FF}', label: 'Dark' },
];

// A hand or one person. Emoji 15 defines no skin tones for 👪, 👯 and 🤼, which depict several.
const SINGLE_PERSON_PATTERN = /^(?![👪👯🤼])(\p{EBase})\uFE0F?(?!.*\p{EBase})/u;

export function listEmojis(category: string): Emoji[] {
  return gemoji.filter((emoji) => emoji.category === category);
}

/** Returns the emoji that have a keyword starting with each word of `query`. */
export function searchEmojis(query: string): Emoji[] {
  const words = query.trim().toLowerCase().split(/\s+/);
  return gemoji.filter(({ emoji, description, names, tags }) => {
    const keywords = ['', emoji, description, ...names, ...tags].join(' ').toLowerCase();
    return words.every((word) => keywords.includes(` ${word}`));
  });
}

export function hasSkinTones({ emoji }: Emoji): boolean {
  return SINGLE_PERSON_PATTERN.test(emoji);
}

export function applySkinTone(emoji: string, modifier: string): string {
  return modifier === '' ? emoji : emoji.replace(SINGLE_PERSON_PATTERN, `$1${modifier}`);
}
