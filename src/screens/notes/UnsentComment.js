import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { COMMENT_CATEGORY_LABELS, getCommentAuthor } from '../../../functions/domain/notes.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { useSendCommentAsMessage } from '../../hooks/notes/useUnsentNotes.js';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions.js';
import { UnsentNoteRow } from './UnsentNoteRow.js';

/** The tenants whose thread can take the comment: the author's own, or any for the host. */
function getThreadTenantIds(viewing, authorId) {
  // A revoked tenant cannot read the viewing, and so has no `participants`.
  const isActive = (userId) =>
    !viewing.participants || viewing.participants[userId]?.isDeleted === false;
  if (authorId === viewing.hostId) return viewing.joinedTenantIds.filter(isActive);
  return isActive(viewing.hostId) ? [authorId] : [];
}

export function UnsentComment({ viewing, comment }) {
  const navigation = useNavigation();
  const { discard } = useOutboxActions();
  const send = useSendCommentAsMessage(viewing, (params) => navigation.navigate('Thread', params));
  const [isChoosingTenant, setIsChoosingTenant] = useState(false);
  const tenantIds = getThreadTenantIds(viewing, comment.authorId);

  const sendAction = {
    label: 'Send as message',
    icon: 'message-text-outline',
    isBusy: send.isPending,
    onPress: () =>
      tenantIds.length === 1 ? send.run(comment, tenantIds[0]) : setIsChoosingTenant(true),
  };

  return (
    <>
      <UnsentNoteRow
        caption={`${COMMENT_CATEGORY_LABELS[comment.category]} comment at ${formatVideoOffset(comment.videoOffsetSec)}`}
        text={comment.text}
        actions={[tenantIds.length > 0 && sendAction]}
        onDelete={() => discard(comment.entryId)}
      />
      <ActionSheet
        isVisible={isChoosingTenant}
        title="Send to"
        actions={tenantIds.map((tenantId) => ({
          label: getCommentAuthor(viewing, tenantId).displayName,
          icon: 'account-outline',
          onPress: () => send.run(comment, tenantId),
        }))}
        onClose={() => setIsChoosingTenant(false)}
      />
    </>
  );
}
