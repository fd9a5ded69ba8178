import { createContext, use } from 'react';

interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announceText(text: string): void;
}

export const ScreenReaderContext = createContext<ScreenReader | null>(null);

export function useScreenReader(): ScreenReader {
  const screenReader = use(ScreenReaderContext);
  if (!screenReader) {
    throw new Error('useScreenReader requires a ScreenReaderContext ancestor');
  }
  return screenReader;
}
