import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Avatar } from '../../components/users/Avatar.js';
import { colors, spacing } from '../../theme/index.js';

export function ProfileCard({ profile, email, onEdit }) {
  return (
    <Card style={styles.card}>
      <Avatar person={profile} size={56} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {profile.displayName}
        </AppText>
        <AppText variant="label" color={colors.secondary} numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
      </View>
      <IconButton variant="tint" icon="pencil-outline" label="Edit profile" onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
