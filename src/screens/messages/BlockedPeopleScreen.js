import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { ListCard } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { ListRow } from '../../components/common/ListRow.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Avatar } from '../../components/users/Avatar.js';
import { useBlock, useBlockedPeople } from '../../hooks/messages/useBlocks.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { formatDate } from '../../utils/dates.js';

function BlockedPersonRow({ person }) {
  const { unblock } = useBlock(person);

  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.displayName}
      subtitle={`Since ${formatDate(person.blockedAt)}`}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${person.displayName}`}
          variant="tint"
          isCompact
          isBusy={unblock.isPending}
          onPress={unblock.run}
        />
      }
    />
  );
}

export function BlockedPeopleScreen({ navigation }) {
  const query = useBlockedPeople();

  return (
    <Screen
      header={<ScreenHeader title="Blocked people" onBack={navigation.goBack} />}
      banner={<OfflineBanner {...useConnectivity()} />}
    >
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="You haven’t blocked anyone"
            message="To block or report a person, open your conversation with them and use the menu at the top."
          />
        }
      >
        {(people) => (
          <>
            <AppText variant="bodySmall">
              These people can’t message you or invite you to a viewing.
            </AppText>
            <ListCard>
              {people.map((person) => (
                <BlockedPersonRow key={person.id} person={person} />
              ))}
            </ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
