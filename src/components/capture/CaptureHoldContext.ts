import {createContext} from 'react';

/** Delays the enclosing off-screen capture, if any, until the returned function is called. */
export const CaptureHoldContext = createContext<() => () => void>(() => () => {});
