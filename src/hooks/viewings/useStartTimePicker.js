import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { MAX_SCHEDULE_AHEAD_MS } from '../../../functions/domain/viewings.js';
import { combineDayAndTime } from '../../utils/viewingTimes.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/**
 * `openPicker('date'|'time')` edits `startsAt`. With system dialogs (Android) the date is followed
 * by the time, and dismissing either changes nothing. Otherwise `sheet` describes a picker sheet.
 */
export function useStartTimePicker({ startsAt, now, onChange }) {
  const { openDateTimeDialog } = useServices().adapters;
  const [sheet, setSheet] = useState({ isVisible: false, mode: 'date', value: startsAt });
  const range = { minimum: startOfDay(now).getTime(), maximum: now + MAX_SCHEDULE_AHEAD_MS };

  const dialogs = useAction(async (mode) => {
    const day =
      mode === 'date' ? await openDateTimeDialog({ mode, value: startsAt, ...range }) : startsAt;
    if (day === null) return;
    const time = await openDateTimeDialog({ mode: 'time', value: startsAt });
    if (time !== null) onChange(combineDayAndTime(day, time));
  });

  function openPicker(mode) {
    if (openDateTimeDialog) dialogs.run(mode);
    else setSheet({ isVisible: true, mode, value: startsAt });
  }

  function closeSheet() {
    setSheet({ ...sheet, isVisible: false });
  }

  function confirmSheet() {
    const { mode, value } = sheet;
    onChange(
      mode === 'date' ? combineDayAndTime(value, startsAt) : combineDayAndTime(startsAt, value),
    );
    closeSheet();
  }

  return {
    openPicker,
    sheet: {
      ...sheet,
      ...range,
      onChange: (value) => setSheet({ ...sheet, value }),
      onConfirm: confirmSheet,
      onClose: closeSheet,
    },
  };
}
