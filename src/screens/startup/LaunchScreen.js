import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/common/Illustration.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { useSession } from '../../hooks/useSession.js';
import { colors } from '../../theme/index.js';
import { SignOutRow } from '../settings/SignOutRow.js';

const LOGO_SIZE = 160;

/** Continues the splash screen until the session and the profile are known. */
export function LaunchScreen() {
  const { profileQuery } = useSession();

  if (profileQuery.status !== 'offline' && profileQuery.status !== 'error') {
    return (
      <View role="progressbar" aria-label="Opening Porchlight" accessible style={styles.splash}>
        <StatusBar style="light" />
        <Illustration name="logo" width={LOGO_SIZE} height={LOGO_SIZE} />
      </View>
    );
  }

  return (
    <Screen footer={<SignOutRow />}>
      <QueryState query={profileQuery}>{() => null}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.navy },
});
