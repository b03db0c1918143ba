import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Illustration } from '../../components/common/Illustration.js';
import { LightStatusBar } from '../../components/common/LightStatusBar.js';
import { Screen } from '../../components/common/Screen.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { Wordmark } from './Wordmark.js';

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();

  return (
    <Screen isEdgeToEdge contentStyle={styles.content}>
      <LightStatusBar />
      <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
        <Wordmark style={styles.wordmark} />
        <View style={styles.artwork}>
          <Illustration name="welcome" width="100%" height="100%" style={StyleSheet.absoluteFill} />
        </View>
      </View>
      <View style={styles.introduction}>
        <AppText role="heading" variant="h1">
          Step inside,{'\n'}wherever you are
        </AppText>
        <AppText>
          Tour rental homes on a live video call and keep a report of everything you noticed.
        </AppText>
        <View style={styles.actions}>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('SignIn')} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: 0, gap: spacing.xl },
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.navy,
  },
  wordmark: { paddingHorizontal: spacing.md },
  artwork: { flexGrow: 1, minHeight: 120 },
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
