import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

/** @returns {ReturnType<typeof import('./createRuntime').createRuntime>} */
export const useRuntime = () => use(RuntimeContext);

/** @returns {ReturnType<typeof import('../services/createDeviceServices').createDeviceServices>} */
export const useServices = () => useRuntime().services;
