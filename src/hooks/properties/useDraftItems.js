import { useCallback } from 'react';
import {
  insertItem,
  listItems,
  MAX_COUNT_BY_KIND,
  updateItem,
} from '../../../functions/domain/propertyDrafts.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

const REMOVAL_MESSAGES = { photo: 'Photo removed', floorplan: 'Floorplan removed' };

/** The draft's photos or floorplans, by `kind`, and the editor's operations on them. */
export function useDraftItems({ propertyId, items: draftItems }, kind) {
  const { propertyDrafts, adapters } = useServices();
  const items = listItems({ items: draftItems }, kind);

  const moveItem = useCallback(
    (item, index) => {
      propertyDrafts.updateDraft(propertyId, (current) => insertItem(current, item, index));
    },
    [propertyDrafts, propertyId],
  );

  /** Undo puts the item back at `index`. */
  const removeItem = useCallback(
    (item, index) => {
      propertyDrafts.removeItem(propertyId, item).catch(showErrorToast);
      showToast(REMOVAL_MESSAGES[kind], { label: 'Undo', onPress: () => moveItem(item, index) });
    },
    [propertyDrafts, propertyId, kind, moveItem],
  );

  return {
    items,
    isFull: items.length === MAX_COUNT_BY_KIND[kind],
    moveItem,
    removeItem,
    playHaptic: adapters.playHaptic,
    openSystemSettings: adapters.openSystemSettings,
    pickFiles: (source) => propertyDrafts.pickFiles(propertyId, { kind, source }),
    dismissImportErrors: () => propertyDrafts.dismissImportErrors(propertyId),

    changeItem(item, changes) {
      propertyDrafts.updateDraft(propertyId, (current) => updateItem(current, item.id, changes));
    },
  };
}
