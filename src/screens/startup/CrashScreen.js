import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Your drafts and anything waiting to be sent are still on this phone."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
