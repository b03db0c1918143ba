import { useState } from 'react';
import { hasUnsavedWork } from '../../../../functions/domain/propertyDrafts.js';
import { Dialog } from '../../../components/common/Dialog.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { ScreenHeader } from '../../../components/common/ScreenHeader.js';
import { useAction } from '../../../hooks/useAction.js';

const NEW_PROPERTY_TEXTS = {
  title: 'New property',
  discardLabel: 'Discard property',
  discardMessage: 'The details, photos and floorplans you’ve added will be removed.',
};

const STORED_PROPERTY_TEXTS = {
  title: 'Edit property',
  discardLabel: 'Discard changes',
  discardMessage: 'The property stays as it was when you last saved it.',
};

/** Closing keeps the draft on the device, so only Discard asks first. */
export function EditorHeader({ draft, storageError, onClose, onDiscard }) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const texts = draft.storedStatus === null ? NEW_PROPERTY_TEXTS : STORED_PROPERTY_TEXTS;
  const hasWork = hasUnsavedWork(draft);
  const storageText = storageError ? 'Not kept: this phone is out of space' : 'Kept on this phone';

  const discarding = useAction(async () => {
    await onDiscard();
    setIsDialogVisible(false);
    onClose();
  });

  return (
    <>
      <ScreenHeader
        title={texts.title}
        subtitle={hasWork ? storageText : null}
        onClose={onClose}
        trailing={
          hasWork && (
            <IconButton
              icon="trash-can-outline"
              label={texts.discardLabel}
              onPress={() => setIsDialogVisible(true)}
            />
          )
        }
      />
      <Dialog
        isVisible={isDialogVisible}
        isDestructive
        icon="trash-can-outline"
        title={`${texts.discardLabel}?`}
        message={texts.discardMessage}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isBusy={discarding.isPending}
        onConfirm={discarding.run}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
