import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext.js';

export function useServices() {
  return useContext(ServicesContext);
}
