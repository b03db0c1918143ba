import { useStore } from 'zustand';
import { getSaveState } from '../../../functions/domain/propertySaves.js';
import { useServices } from '../useServices.js';

/** The phase and overall progress of a draft's save; see `getSaveState`. */
export function useSaveState(draft) {
  const { uploadQueue, network } = useServices();
  const uploads = useStore(uploadQueue, (state) => state.uploads);
  const isOnline = useStore(network, (state) => state.isOnline);
  return getSaveState({ draft, uploads, isOnline });
}
