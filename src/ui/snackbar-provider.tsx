import { type ReactNode, createContext, use, useEffect, useState } from 'react';

import { useScreenReader } from './screen-reader';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export interface SnackbarMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Replaces the current message. Null hides it. */
type SetSnackbar = (message: SnackbarMessage | null) => void;

// Two contexts, so that showing a message does not render the components that only send them.
const MessageContext = createContext<SnackbarMessage | null>(null);
const SetSnackbarContext = createContext<SetSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const screenReader = useScreenReader();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return;
    }
    screenReader.announceText(message.text);
    const timeoutMs = message.action || message.isError ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(async () => {
      // A screen reader user needs an unknown time to reach the action.
      const isPersistent = message.action !== undefined && (await screenReader.isEnabled());
      if (!isPersistent) {
        setMessage((currentMessage) => (currentMessage === message ? null : currentMessage));
      }
    }, timeoutMs);
    return () => clearTimeout(timer);
  }, [message, screenReader]);

  return (
    <SetSnackbarContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetSnackbarContext>
  );
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return use(MessageContext);
}

export function useSetSnackbar(): SetSnackbar {
  const setSnackbar = use(SetSnackbarContext);
  if (!setSnackbar) {
    throw new Error('useSetSnackbar requires a SnackbarProvider ancestor');
  }
  return setSnackbar;
}
