import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** Returns the trimmed `searchText` once the user pauses typing, or at once when it is cleared. */
export function useSearchQuery(searchText: string): string {
  const trimmedText = searchText.trim();
  const [query, setQuery] = useState(trimmedText);
  if (trimmedText === '' && query !== '') setQuery('');

  useEffect(() => {
    if (trimmedText === query) return;
    const timer = setTimeout(() => setQuery(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText, query]);

  return query;
}
