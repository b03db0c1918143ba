import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Skeleton } from '../../components/common/Skeleton.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { radii, spacing } from '../../theme/index.js';

/** The header, offline banner and action bar that every state of the Report route shares. */
export function ReportLayout({ title = 'Viewing report', subtitle, trailing, footer, children }) {
  const navigation = useNavigation();
  const connectivity = useConnectivity();

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          trailing={trailing}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineBanner {...connectivity} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}

/** For a `query` that has no data: loading, offline, an error, or else `empty`. */
export function ReportPlaceholder({ query, empty }) {
  return (
    <ReportLayout>
      <QueryState
        query={query}
        empty={empty}
        style={styles.skeleton}
        skeleton={
          <>
            <Skeleton height={150} radius={radii.card} />
            <Skeleton width="40%" />
            <Skeleton height={360} radius={radii.small} />
          </>
        }
      />
    </ReportLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
