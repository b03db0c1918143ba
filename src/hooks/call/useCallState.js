import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/** The fields of `services/call/callState.js`. */
export function useCallState() {
  const { call } = useServices();
  return useStore(call.store);
}
