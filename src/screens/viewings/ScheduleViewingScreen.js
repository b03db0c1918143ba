import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useProperties } from '../../hooks/properties/useProperties.js';
import { useViewing } from '../../hooks/viewings/useViewing.js';
import { NewViewingForm } from './NewViewingForm.js';
import { RescheduleForm } from './RescheduleForm.js';

function NewViewing({ navigation, propertyId }) {
  const query = useProperties();
  const properties = query.data?.filter((property) => property.status === 'active') ?? [];
  if (properties.length > 0) {
    return <NewViewingForm properties={properties} initialPropertyId={propertyId} />;
  }

  return (
    <Screen header={<ScreenHeader title="Schedule viewing" onClose={navigation.goBack} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="properties"
            title="List a property first"
            message="A viewing needs an active property with at least one photo."
            action={{
              label: 'Add property',
              icon: 'plus',
              onPress: () => navigation.replace('PropertyEditor', {}),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function Reschedule({ navigation, viewingId }) {
  const query = useViewing(viewingId);
  if (query.data) return <RescheduleForm viewing={query.data} />;

  return (
    <Screen header={<ScreenHeader title="Reschedule" onClose={navigation.goBack} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/** Takes `{ propertyId? }` for a new viewing, or `{ viewingId }` to move an existing one. */
export function ScheduleViewingScreen({ navigation, route }) {
  const { propertyId, viewingId } = route.params ?? {};
  return viewingId ? (
    <Reschedule navigation={navigation} viewingId={viewingId} />
  ) : (
    <NewViewing navigation={navigation} propertyId={propertyId} />
  );
}
