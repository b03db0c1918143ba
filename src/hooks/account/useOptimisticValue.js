import { useState } from 'react';
import { showErrorToast } from '../../utils/toast.js';

/**
 * Returns `[value, changeValue]`. A change shows at once and stays until `savedValue` catches up,
 * or is undone with a toast if `saveValue` rejects. Further changes are ignored meanwhile.
 */
export function useOptimisticValue(savedValue, saveValue) {
  const [pendingValue, setPendingValue] = useState(null);
  if (pendingValue === savedValue) setPendingValue(null);

  async function changeValue(value) {
    if (pendingValue !== null || value === savedValue) return;
    setPendingValue(value);
    try {
      await saveValue(value);
    } catch (error) {
      setPendingValue(null);
      showErrorToast(error);
    }
  }

  return [pendingValue ?? savedValue, changeValue];
}
