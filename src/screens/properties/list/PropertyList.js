import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import {
  filterEntries,
  PROPERTY_FILTERS,
  searchEntries,
} from '../../../../functions/domain/propertyList.js';
import { Chip, SOLID_CHIP_TONE } from '../../../components/common/Chip.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { PullToRefresh } from '../../../components/common/PullToRefresh.js';
import { SearchField } from '../../../components/common/SearchField.js';
import { useMediaUrlPrefetch } from '../../../hooks/media/useMediaUrlPrefetch.js';
import { spacing } from '../../../theme/index.js';
import { PropertyCard } from './PropertyCard.js';

const FILTER_LABELS = { all: 'All', active: 'Active', draft: 'Drafts', archived: 'Archived' };
const EMPTY_FILTER_TITLES = {
  active: 'No active properties',
  draft: 'No drafts',
  archived: 'Nothing archived',
};

// Each mounted card downloads its cover, so only the viewport and one screen each way are mounted.
const INITIAL_CARD_COUNT = 3;
const WINDOW_SIZE = 3;

export function PropertyList({ entries, onRefresh }) {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useMediaUrlPrefetch(entries.map(({ property }) => property.coverKey));
  const matchingEntries = searchEntries(entries, searchText);
  const isSearching = searchText.trim() !== '';

  function showAll() {
    setSearchText('');
    setFilter('all');
  }

  const header = (
    <View style={styles.header}>
      <SearchField
        placeholder="Search by title or address"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Status"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterScroller}
        contentContainerStyle={styles.filters}
      >
        {PROPERTY_FILTERS.map((option) => (
          <Chip
            key={option}
            label={FILTER_LABELS[option]}
            count={filterEntries(matchingEntries, option).length}
            isSelected={option === filter}
            tone={SOLID_CHIP_TONE}
            onPress={() => setFilter(option)}
            style={styles.filter}
          />
        ))}
      </ScrollView>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={filterEntries(matchingEntries, filter)}
      keyExtractor={({ property }) => property.id}
      renderItem={({ item }) => <PropertyCard {...item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={isSearching ? 'home-search-outline' : 'home-outline'}
          title={isSearching ? 'No matching properties' : EMPTY_FILTER_TITLES[filter]}
          message={isSearching ? 'Try a different word.' : null}
          action={{ label: 'Show all properties', variant: 'tint', onPress: showAll }}
        />
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
  header: { gap: spacing.md },
  filterScroller: { marginHorizontal: -spacing.gutter },
  filters: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  filter: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
