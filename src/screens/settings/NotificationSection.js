import { NOTIFICATION_LABELS } from '../../../functions/domain/notifications.js';
import { ListCard } from '../../components/common/Card.js';
import { useOptimisticValue } from '../../hooks/account/useOptimisticValue.js';
import { useServices } from '../../hooks/useServices.js';
import { ReminderNotice } from './ReminderNotice.js';
import { SettingsSection } from './SettingsSection.js';
import { SwitchRow } from './SwitchRow.js';

const SWITCHES = [
  { setting: 'reminders', icon: 'bell-outline', subtitle: 'Alert when the lobby opens' },
  { setting: 'inviteReplies', icon: 'email-check-outline', subtitle: 'E-mail when you’re hosting' },
  { setting: 'unreadMessages', icon: 'message-text-outline', subtitle: 'One e-mail per chat' },
  { setting: 'reportReady', icon: 'file-document-outline', subtitle: 'E-mail after a viewing' },
];

function NotificationSwitch({ setting, isSavedOn, ...rowProps }) {
  const { account } = useServices();
  const [isOn, changeIsOn] = useOptimisticValue(isSavedOn, (isEnabled) =>
    account.setNotificationSetting(setting, isEnabled),
  );
  return (
    <SwitchRow
      title={NOTIFICATION_LABELS[setting]}
      isOn={isOn}
      onChange={changeIsOn}
      {...rowProps}
    />
  );
}

export function NotificationSection({ settings }) {
  return (
    <SettingsSection title="Notifications">
      {settings.reminders && <ReminderNotice />}
      <ListCard>
        {SWITCHES.map((item) => (
          <NotificationSwitch key={item.setting} isSavedOn={settings[item.setting]} {...item} />
        ))}
      </ListCard>
    </SettingsSection>
  );
}
