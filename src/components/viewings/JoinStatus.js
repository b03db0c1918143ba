import { formatCountdown, formatJoinOpening } from '../../utils/viewingTimes.js';
import { ActionSummary } from './ActionSummary.js';

/** The line above a lobby button: the countdown, and when joining opens. */
export function JoinStatus({ viewing, now }) {
  return (
    <ActionSummary
      title={formatCountdown(viewing, now)}
      detail={formatJoinOpening(viewing, now) ?? 'Joining is open'}
    />
  );
}
