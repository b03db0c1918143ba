import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Skeleton } from '../../components/common/Skeleton.js';
import { useProperty } from '../../hooks/properties/useProperty.js';
import { usePropertyMedia } from '../../hooks/properties/usePropertyMedia.js';
import { radii, spacing } from '../../theme/index.js';
import { PropertyDetail } from './detail/PropertyDetail.js';
import { PropertyUnavailable } from './PropertyUnavailable.js';

function DetailSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={240} radius={radii.card} />
      <Skeleton width="45%" height={26} />
      <Skeleton width="75%" />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
    </View>
  );
}

export function PropertyDetailScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const propertyQuery = useProperty(propertyId);
  const mediaQuery = usePropertyMedia(propertyId);
  const goBack = () => navigation.goBack();

  if (propertyQuery.data) {
    return <PropertyDetail property={propertyQuery.data} mediaQuery={mediaQuery} />;
  }
  const unavailable = <PropertyUnavailable onBack={goBack} />;
  return (
    <Screen header={<ScreenHeader title="Property" onBack={goBack} />}>
      {propertyQuery.error?.code === 'permission-denied' ? (
        unavailable
      ) : (
        <QueryState query={propertyQuery} skeleton={<DetailSkeleton />} empty={unavailable} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
