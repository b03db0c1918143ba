import { useCallback, useState } from 'react';

/** A sheet about one item. `item` and `index` outlast `close`, while the sheet fades out. */
export function useItemSheet() {
  const [state, setState] = useState({ isVisible: false, item: null, index: 0 });

  return {
    ...state,
    open: useCallback((item, index) => setState({ isVisible: true, item, index }), []),
    close: () => setState((current) => ({ ...current, isVisible: false })),
  };
}

/** The ActionSheet actions that reorder `item` without a drag. */
export function listMoveActions(editor, { item, index }) {
  return [
    index > 0 && {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => editor.moveItem(item, index - 1),
    },
    index < editor.items.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => editor.moveItem(item, index + 1),
    },
  ];
}
