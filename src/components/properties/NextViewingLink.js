import { colors } from '../../theme/index.js';
import { formatDay, formatTime } from '../../utils/dates.js';
import { CardFooterLink } from './CardFooterLink.js';

export function NextViewingLink({ viewing: { status, startsAt }, onPress }) {
  const isLive = status === 'live';

  return (
    <CardFooterLink
      icon="video-outline"
      label={
        isLive ? 'Viewing live now' : `Next viewing ${formatDay(startsAt)}, ${formatTime(startsAt)}`
      }
      color={isLive ? colors.danger : colors.primary}
      onPress={onPress}
    />
  );
}
