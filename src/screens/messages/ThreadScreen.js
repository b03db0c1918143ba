import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOtherMember } from '../../../functions/domain/messages.js';
import { getFirstName } from '../../../functions/domain/users.js';
import { AppText } from '../../components/common/AppText.js';
import { Notice } from '../../components/common/Notice.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Avatar } from '../../components/users/Avatar.js';
import { useBlock } from '../../hooks/messages/useBlocks.js';
import { useThread } from '../../hooks/messages/useThread.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useSession } from '../../hooks/useSession.js';
import { colors, spacing } from '../../theme/index.js';
import { MessageComposer } from './MessageComposer.js';
import { MessageList, MessageSkeleton } from './MessageList.js';
import { PropertyStrip } from './PropertyStrip.js';
import { ThreadMenu } from './ThreadMenu.js';

const ROLE_LABELS = { landlord: 'Landlord', tenant: 'Tenant' };

function ThreadHeader({ threadId, member, onBack }) {
  return (
    <ScreenHeader
      onBack={onBack}
      trailing={!member.isDeleted && <ThreadMenu threadId={threadId} member={member} />}
    >
      <View style={styles.member}>
        <Avatar person={member} />
        <View style={styles.flexible}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {member.displayName}
          </AppText>
          <AppText variant="caption">{ROLE_LABELS[member.role]}</AppText>
        </View>
      </View>
    </ScreenHeader>
  );
}

function ThreadFooter({ threadId, member, onSend }) {
  const { isBlocked, unblock } = useBlock(member);

  if (member.isDeleted) {
    return (
      <Notice
        tone="grey"
        icon="lock-outline"
        message="This person deleted their account, so you can’t reply."
      />
    );
  }
  if (isBlocked) {
    return (
      <Notice
        tone="grey"
        icon="cancel"
        message={`You blocked ${getFirstName(member.displayName)}. Neither of you can send messages.`}
        action={{ label: 'Unblock', isBusy: unblock.isPending, onPress: unblock.run }}
      />
    );
  }
  return <MessageComposer threadId={threadId} member={member} onSend={onSend} />;
}

export function ThreadScreen({ navigation, route }) {
  const { userId } = useSession();
  const query = useThread(route.params);
  const listRef = useRef(null);
  const offlineBanner = <OfflineBanner {...useConnectivity()} />;

  if (query.status !== 'ready') {
    const header = <ScreenHeader title="Messages" onBack={navigation.goBack} />;
    return (
      <Screen isScrollable={false} header={header} banner={offlineBanner}>
        <QueryState query={query} skeleton={<MessageSkeleton />} />
      </Screen>
    );
  }

  const thread = query.data;
  const memberProps = { threadId: thread.id, member: getOtherMember(thread, userId) };
  const openProperty = () =>
    navigation.navigate('PropertyDetail', { propertyId: thread.propertyId });
  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <Screen
      isScrollable={false}
      header={<ThreadHeader {...memberProps} onBack={navigation.goBack} />}
      banner={offlineBanner}
      footer={<ThreadFooter {...memberProps} onSend={scrollToLatest} />}
      style={styles.screen}
      contentStyle={styles.content}
    >
      <PropertyStrip thread={thread} onOpen={openProperty} />
      <MessageList key={thread.id} {...memberProps} listRef={listRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  content: { backgroundColor: colors.page },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
});
