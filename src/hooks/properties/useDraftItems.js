import {
  getFreeSlotCount,
  insertItem,
  listItems,
  updateItem,
} from '../../../functions/domain/propertyDrafts.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

const REMOVAL_MESSAGES = { photo: 'Photo removed', floorplan: 'Floorplan removed' };

/** The draft's photos or floorplans, by `kind`, and the editor's operations on them. */
export function useDraftItems(draft, kind) {
  const { propertyId } = draft;
  const { propertyDrafts, adapters } = useServices();
  const items = listItems(draft, kind);

  function moveItem(item, index) {
    propertyDrafts.updateDraft(propertyId, (current) => insertItem(current, item, index));
  }

  return {
    items,
    isFull: getFreeSlotCount(draft, kind) === 0,
    moveItem,
    playHaptic: adapters.playHaptic,
    openSystemSettings: adapters.openSystemSettings,
    pickFiles: (source) => propertyDrafts.pickFiles(propertyId, { kind, source }),
    dismissImportErrors: () => propertyDrafts.dismissImportErrors(propertyId),

    changeItem(item, changes) {
      propertyDrafts.updateDraft(propertyId, (current) => updateItem(current, item.id, changes));
    },

    removeItem(item) {
      const index = items.findIndex(({ id }) => id === item.id);
      propertyDrafts.removeItem(propertyId, item).catch(showErrorToast);
      showToast(REMOVAL_MESSAGES[kind], { label: 'Undo', onPress: () => moveItem(item, index) });
    },
  };
}
