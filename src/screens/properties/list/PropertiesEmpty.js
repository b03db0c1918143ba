import { ScrollView, StyleSheet } from 'react-native';
import { PHOTO_MAX_COUNT } from '../../../../functions/domain/media.js';
import { ListCard } from '../../../components/common/Card.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { IconCircle } from '../../../components/common/IconCircle.js';
import { ListRow } from '../../../components/common/ListRow.js';
import { PullToRefresh } from '../../../components/common/PullToRefresh.js';
import { SectionHeader } from '../../../components/common/SectionHeader.js';
import { spacing } from '../../../theme/index.js';

const REQUIREMENTS = [
  { icon: 'image-outline', title: 'Photos', subtitle: `At least one, up to ${PHOTO_MAX_COUNT}` },
  { icon: 'cash-multiple', title: 'Rent and address', subtitle: 'Weekly or monthly rent' },
  { icon: 'floor-plan', title: 'A floorplan, if you have one', subtitle: 'Image or PDF' },
];

export function PropertiesEmpty({ onAdd, onRefresh }) {
  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration="properties"
        title="Add your first property"
        message="Once it’s listed, you can invite tenants to a live video viewing."
        action={{ label: 'Add property', icon: 'plus', onPress: onAdd }}
      />
      <SectionHeader title="What you’ll need" isOverline />
      <ListCard>
        {REQUIREMENTS.map(({ icon, ...texts }) => (
          <ListRow key={icon} leading={<IconCircle name={icon} />} {...texts} />
        ))}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
