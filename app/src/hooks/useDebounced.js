import { useEffect, useState } from 'react';

// Skips the keystrokes inside a burst, and is too short to notice after the last one.
const PAUSE_MS = 80;

export const useDebounced = (value) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
};
