// Values that change with time.
import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 200;
const CLOCK_INTERVAL_MS = 10_000;

/** Returns the state of a search field. `search` follows `text` once the typing pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, search };
}

/** Returns the time in epoch milliseconds, and re-renders the component every `intervalMs`. */
export function useCurrentTime(intervalMs = CLOCK_INTERVAL_MS) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
