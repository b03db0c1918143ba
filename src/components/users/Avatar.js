import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { StoredImage } from '../media/StoredImage.js';

const MAX_INITIAL_COUNT = 2;

function getInitials(displayName) {
  const initials = displayName.split(' ').map((word) => Array.from(word)[0]);
  return initials.slice(0, MAX_INITIAL_COUNT).join('').toUpperCase();
}

function AvatarContent({ displayName, avatarKey, isDeleted, localFile, size }) {
  if (isDeleted) return <Icon name="account-off-outline" size={size / 2} color={colors.onDark} />;
  if (avatarKey || localFile) {
    return <StoredImage storageKey={avatarKey} localFile={localFile} style={styles.photo} />;
  }
  return (
    <AppText
      weight="semibold"
      color={colors.onDark}
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {getInitials(displayName)}
    </AppText>
  );
}

/** `person` is `{ displayName, avatarKey?, isDeleted? }`. `localFile` previews an unsaved photo. */
export function Avatar({ person, localFile, size = 44, style }) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size },
        person.isDeleted && styles.deleted,
        style,
      ]}
    >
      <AvatarContent {...person} localFile={localFile} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.navyRaised,
  },
  deleted: { backgroundColor: colors.inputBorder },
  photo: { width: '100%', height: '100%' },
});
