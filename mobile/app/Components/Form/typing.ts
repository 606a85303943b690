import { createContext } from 'react';

/** Tells whatever holds a text field that the user has typed in it. */
export const TypingContext = createContext(() => {});
