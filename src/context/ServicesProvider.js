import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ServicesContext } from './ServicesContext.js';

export function ServicesProvider({ services, children }) {
  const userServices = useStore(services.session, (state) => state.userServices);
  const value = useMemo(() => ({ ...services, ...userServices }), [services, userServices]);

  return <ServicesContext value={value}>{children}</ServicesContext>;
}
