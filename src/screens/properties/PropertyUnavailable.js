import { EmptyState } from '../../components/common/EmptyState.js';

export function PropertyUnavailable({ onBack }) {
  return (
    <EmptyState
      illustration="locked"
      title="This property isn’t available"
      message="It was deleted, or you no longer have a viewing of it."
      action={{ label: 'Go back', variant: 'outline', onPress: onBack }}
    />
  );
}
