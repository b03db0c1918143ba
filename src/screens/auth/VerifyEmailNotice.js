import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/common/Notice.js';
import { useSession } from '../../hooks/useSession.js';

/** Renders nothing once the address is verified. `message` says what verifying allows. */
export function VerifyEmailNotice({ message, style }) {
  const navigation = useNavigation();
  const { isEmailVerified } = useSession();
  if (isEmailVerified) return null;

  return (
    <Notice
      tone="amber"
      icon="email-alert-outline"
      title="Verify your e-mail address"
      message={message}
      action={{ label: 'Verify e-mail', onPress: () => navigation.navigate('VerifyEmail') }}
      style={style}
    />
  );
}
