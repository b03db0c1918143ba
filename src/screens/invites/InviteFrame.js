import { useNavigation } from '@react-navigation/native';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';

export function InviteFrame({ footer, children }) {
  const navigation = useNavigation();
  const connectivity = useConnectivity();

  return (
    <Screen
      header={<ScreenHeader title="Invitation" onBack={navigation.goBack} />}
      banner={<OfflineBanner {...connectivity} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
