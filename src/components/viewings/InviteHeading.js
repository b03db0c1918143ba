import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { StoredImage } from '../media/StoredImage.js';

const STATUS_BADGES = {
  sent: { label: 'You’re invited', tone: 'overlay', icon: 'email-open-outline' },
  accepted: { label: 'You’re going', tone: 'green', icon: 'check' },
  declined: { label: 'You declined', tone: 'grey', icon: 'close' },
};

/** The cover, from `coverKey` or a signed `coverUrl`, above the title and any `children`. */
export function InviteHeading({ coverKey, coverUrl, status, title, addressText, children }) {
  return (
    <View style={styles.heading}>
      <View style={styles.coverFrame}>
        <StoredImage storageKey={coverKey} url={coverUrl} variant="display" style={styles.cover} />
        <Badge {...STATUS_BADGES[status]} style={styles.badge} />
      </View>
      <AppText role="heading" variant="h3">
        {title}
      </AppText>
      {addressText ? (
        <AppText variant="bodySmall" color={colors.secondary}>
          {addressText}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  coverFrame: { marginBottom: spacing.md },
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
