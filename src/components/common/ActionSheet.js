import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * A sheet of `actions`: `{ label, icon, subtitle?, isDestructive?, onPress }`, where falsy entries
 * are skipped. The chosen action runs once the sheet has gone, so it may open a picker or dialog.
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    chosenActionRef.current?.onPress();
    chosenActionRef.current = null;
  }

  return (
    <Sheet
      onClose={onClose}
      onDismissed={runChosenAction}
      contentStyle={styles.content}
      {...sheetProps}
    >
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.subtitle}
          icon={action.icon}
          isDestructive={action.isDestructive}
          trailing={null}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
