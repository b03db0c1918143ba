import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { colors } from '../../theme/index.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

/** A viewing that is loading or could not be loaded, on the dark background of the call. */
export function ViewingUnavailable({ title, viewingQuery, onBack }) {
  const { status, error, refresh } = viewingQuery;

  return (
    <Screen isDark header={<ScreenHeader isDark title={title} onBack={onBack} />}>
      {status === 'loading' ? (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.onDark}
          style={styles.spinner}
        />
      ) : (
        <EmptyState
          isDark
          icon={error ? 'alert-circle-outline' : 'cloud-off-outline'}
          title={error ? 'We couldn’t load this viewing' : 'You’re offline'}
          message={error ? getErrorMessage(error) : 'Live video needs a connection.'}
          action={{ label: 'Retry', icon: 'refresh', onPress: refresh }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
