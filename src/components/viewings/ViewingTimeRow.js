import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { colors, spacing } from '../../theme/index.js';
import { formatTime } from '../../utils/dates.js';
import { formatHostTime } from '../../utils/viewingTimes.js';
import { AppText } from '../common/AppText.js';
import { DateTile } from './DateTile.js';

/** The date, time and duration of a viewing or invite, with the host's time if it differs. */
export function ViewingTimeRow({ viewing, now, isMuted }) {
  const { startsAt, endsAt } = viewing;
  const hostTime = formatHostTime(viewing);

  return (
    <View style={styles.row}>
      <DateTile time={startsAt} isMuted={isMuted} />
      <View style={styles.text}>
        <AppText weight="semibold" color={colors.heading}>
          {format(startsAt, isSameYear(startsAt, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy')}
        </AppText>
        <AppText variant="label">
          {`${formatTime(startsAt)}–${formatTime(endsAt)} · ${(endsAt - startsAt) / MINUTE_MS} min video call`}
        </AppText>
        {hostTime && <AppText variant="caption">{hostTime}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
