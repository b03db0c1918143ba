import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Button } from '../../components/common/Button.js';
import { Avatar } from '../../components/users/Avatar.js';
import { spacing } from '../../theme/index.js';

/** `draft` comes from `useAvatarDraft`. */
export function AvatarEditor({ profile, draft, disabled }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const avatarKey = draft.avatarFile === undefined ? profile.avatarKey : null;
  const hasPhoto = Boolean(avatarKey || draft.avatarFile);

  const actions = [
    {
      label: 'Choose from library',
      icon: 'image-outline',
      onPress: () => draft.pickPhoto('library'),
    },
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => draft.pickPhoto('camera') },
    hasPhoto && {
      label: 'Remove photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: draft.removePhoto,
    },
  ];

  return (
    <View style={styles.editor}>
      <Avatar person={{ ...profile, avatarKey }} localFile={draft.avatarFile} size={120} />
      <Button
        variant="tint"
        isCompact
        icon="camera-outline"
        label={hasPhoto ? 'Change photo' : 'Add a photo'}
        isBusy={draft.isImporting}
        busyLabel="Preparing photo"
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title="Profile photo"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
