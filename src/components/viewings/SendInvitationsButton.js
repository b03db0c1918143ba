import { formatCount } from '../../../functions/domain/text.js';
import { Button } from '../common/Button.js';

export function SendInvitationsButton({ count, ...buttonProps }) {
  return (
    <Button
      label={count > 0 ? `Send ${formatCount(count, 'invitation')}` : 'Send invitations'}
      icon="send-outline"
      {...buttonProps}
    />
  );
}
