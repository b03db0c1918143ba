import { useState } from 'react';
import { ListRow } from '../../components/common/ListRow.js';
import { DeleteDataSheet } from './DeleteDataSheet.js';

export function DeleteDataRow() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [dismissalCount, setDismissalCount] = useState(0);

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title="Delete my data"
        isDestructive
        onPress={() => setIsSheetVisible(true)}
      />
      {/* The key discards the typed confirmation and password each time the sheet has closed. */}
      <DeleteDataSheet
        key={dismissalCount}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onDismissed={() => setDismissalCount((count) => count + 1)}
      />
    </>
  );
}
