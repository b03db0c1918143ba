import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { useStatusChange } from '../../../hooks/properties/usePropertyActions.js';
import { spacing } from '../../../theme/index.js';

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
          You can schedule viewings once it’s active.
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button variant="outline" label="Edit" icon="pencil-outline" onPress={onEdit} />
        <Button style={styles.mainAction} {...getMainAction()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  mainAction: { flex: 1 },
});
