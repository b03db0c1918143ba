import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { LightStatusBar } from '../../components/common/LightStatusBar.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { colors, spacing } from '../../theme/index.js';
import { Wordmark } from './Wordmark.js';

const CARD_OVERLAP = 64;

/** A navy heading over a white card. `alternative` is `{ prompt, label, onPress }`. */
export function AuthLayout({ title, subtitle, error, alternative, footer, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const header = (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ScreenHeader isDark onBack={navigation.goBack}>
        <Wordmark style={styles.wordmark} />
      </ScreenHeader>
    </View>
  );

  return (
    <Screen isEdgeToEdge header={header} footer={footer} contentStyle={styles.content}>
      <LightStatusBar />
      <View style={styles.hero}>
        <AppText role="heading" variant="h1" color={colors.onDark}>
          {title}
        </AppText>
        <AppText color={colors.secondaryOnDark}>{subtitle}</AppText>
      </View>
      <Card style={styles.card}>
        {error ? <Notice tone="red" icon="alert-circle-outline" message={error} /> : null}
        {children}
      </Card>
      {alternative && (
        <View style={styles.alternative}>
          <AppText variant="bodySmall">{alternative.prompt}</AppText>
          <Button
            variant="text"
            isCompact
            label={alternative.label}
            onPress={alternative.onPress}
            style={styles.alternativeButton}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.navy },
  wordmark: { alignSelf: 'center' },
  content: { paddingTop: 0, paddingHorizontal: 0, gap: 0 },
  hero: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xl + CARD_OVERLAP,
    backgroundColor: colors.navy,
  },
  card: {
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
  },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 'auto',
    paddingTop: spacing.lg,
  },
  alternativeButton: { paddingHorizontal: spacing.xs },
});
