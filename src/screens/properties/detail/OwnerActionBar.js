import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/common/AppText.js';
import { ButtonPair } from '../../../components/properties/ButtonPair.js';
import { useStatusChange } from '../../../hooks/properties/usePropertyActions.js';

/** Only an active property can have viewings, so the main action is the next step towards one. */
export function OwnerActionBar({ property, onEdit }) {
  const navigation = useNavigation();
  const statusChange = useStatusChange(property.id);

  function getMainAction() {
    if (property.status === 'active') {
      return {
        label: 'Schedule viewing',
        icon: 'calendar-plus-outline',
        onPress: () => navigation.navigate('ScheduleViewing', { propertyId: property.id }),
      };
    }
    if (property.photoCount === 0) {
      return { label: 'Add photos', icon: 'camera-plus-outline', onPress: onEdit };
    }
    return {
      label: property.status === 'archived' ? 'Relist' : 'Make active',
      icon: 'check-circle-outline',
      isBusy: statusChange.isPending,
      onPress: () => statusChange.run('active'),
    };
  }

  return (
    <>
      {property.status !== 'active' && (
        <AppText variant="caption" align="center">
          Viewings need an active property.
        </AppText>
      )}
      <ButtonPair
        secondary={{ label: 'Edit', icon: 'pencil-outline', onPress: onEdit }}
        primary={getMainAction()}
      />
    </>
  );
}
