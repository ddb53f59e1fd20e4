import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** A SearchField's state. `searchQuery` is the trimmed `searchText`, once typing has paused. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const [searchQuery, setSearchQuery] = useState('');
  const trimmedText = searchText.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSearchQuery(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  return { searchText, setSearchText, searchQuery };
}
