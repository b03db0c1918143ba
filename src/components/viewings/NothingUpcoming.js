import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';

/** Stands in for the next viewing on a tab that has only past ones. */
export function NothingUpcoming({ message, action }) {
  return (
    <Card>
      <EmptyState
        icon="calendar-blank-outline"
        title="Nothing coming up"
        message={message}
        action={action}
      />
    </Card>
  );
}
