import { createContext } from 'react';

/** True below components that read data only to cache it. Their queries do not poll, and reuse recent results. */
export const PreloadContext = createContext(false);
