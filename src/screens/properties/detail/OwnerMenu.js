import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatCount } from '../../../../functions/domain/text.js';
import { ActionSheet } from '../../../components/common/ActionSheet.js';
import { Dialog } from '../../../components/common/Dialog.js';
import { IconButton } from '../../../components/common/IconButton.js';
import {
  usePropertyDeletion,
  useStatusChange,
} from '../../../hooks/properties/usePropertyActions.js';

function getDeletionMessage(upcomingViewingCount) {
  const cancellation =
    upcomingViewingCount > 0
      ? ` We’ll cancel ${formatCount(upcomingViewingCount, 'upcoming viewing')} and tell the people you invited.`
      : '';
  return `Its photos, floorplans and questionnaire are deleted for good.${cancellation} Reports and messages stay.`;
}

export function OwnerMenu({ property, upcomingViewingCount }) {
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const statusChange = useStatusChange(property.id);
  const deletion = usePropertyDeletion(property.id, () => navigation.popTo('Home'));

  return (
    <>
      <IconButton
        variant="overlay"
        icon="dots-horizontal"
        label="More actions"
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={property.title}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          property.status === 'active' && {
            label: 'Archive',
            subtitle: 'Stops new viewings. Scheduled ones go ahead.',
            icon: 'archive-outline',
            onPress: () => statusChange.run('archived'),
          },
          {
            label: 'Delete',
            subtitle: 'Removes the property and its files',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDialogVisible(true),
          },
        ]}
      />
      <Dialog
        isVisible={isDialogVisible}
        isDestructive
        icon="trash-can-outline"
        title="Delete this property?"
        message={getDeletionMessage(upcomingViewingCount)}
        confirmLabel="Delete property"
        isBusy={deletion.isPending}
        onConfirm={deletion.run}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
