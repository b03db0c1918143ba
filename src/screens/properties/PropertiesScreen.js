import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { IconButton } from '../../components/common/IconButton.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { usePropertyEntries } from '../../hooks/properties/usePropertyEntries.js';
import { useSaveListener } from '../../hooks/properties/useSaveListener.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toast.js';
import { PropertiesEmpty } from './list/PropertiesEmpty.js';
import { PropertiesSkeleton } from './list/PropertiesSkeleton.js';
import { PropertyList } from './list/PropertyList.js';

function getSavedMessage({ title, status, storedStatus }) {
  if (status === storedStatus) return `Changes to “${title}” are saved`;
  return status === 'active' ? `“${title}” is now active` : `“${title}” is saved as a draft`;
}

export function PropertiesScreen({ navigation }) {
  const query = usePropertyEntries();
  const connectivity = useConnectivity();
  const [isResumeSheetVisible, setIsResumeSheetVisible] = useState(false);
  const unfinishedEntry = query.data?.find(({ isStored, draft }) => !isStored && !draft.save);

  // This tab stays mounted under every other screen, so it announces saves wherever they end.
  useSaveListener((save) => showToast(getSavedMessage(save)));

  function openEditor(propertyId) {
    navigation.navigate('PropertyEditor', { propertyId });
  }

  function addProperty() {
    if (unfinishedEntry) setIsResumeSheetVisible(true);
    else openEditor();
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader
          title="Properties"
          trailing={
            <IconButton icon="plus" label="New property" variant="primary" onPress={addProperty} />
          }
        />
      }
      banner={<OfflineBanner {...connectivity} />}
      contentStyle={[styles.content, !connectivity.isOnline && styles.belowBanner]}
    >
      <QueryState
        query={query}
        skeleton={<PropertiesSkeleton />}
        empty={<PropertiesEmpty onAdd={addProperty} onRefresh={query.refresh} />}
      >
        {(entries) => <PropertyList entries={entries} onRefresh={query.refresh} />}
      </QueryState>
      <ActionSheet
        isVisible={isResumeSheetVisible}
        title="Unfinished property"
        onClose={() => setIsResumeSheetVisible(false)}
        actions={[
          unfinishedEntry && {
            label: 'Continue where you left off',
            subtitle: unfinishedEntry.property.title,
            icon: 'pencil-outline',
            onPress: () => openEditor(unfinishedEntry.property.id),
          },
          {
            label: 'Start a new property',
            subtitle: 'The unfinished one stays in Drafts',
            icon: 'plus',
            onPress: () => openEditor(),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  belowBanner: { paddingTop: spacing.sm },
});
