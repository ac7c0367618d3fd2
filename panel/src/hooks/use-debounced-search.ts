import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';

const DEBOUNCE_MS = 200;

export interface DebouncedSearch {
  text: string;
  debouncedText: string;
  setText: (text: string) => void;
}

export function useDebouncedSearch(): DebouncedSearch {
  const [text, setText] = useState('');
  const [debouncedText] = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  return { text, debouncedText, setText };
}
