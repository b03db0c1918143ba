import { createContext } from 'react';

/** The app's services, merged with the signed-in user's. */
export const ServicesContext = createContext(null);
