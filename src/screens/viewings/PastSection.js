import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/common/Card.js';
import { ViewingSection } from '../../components/viewings/ViewingSection.js';

/** The latest past viewings of a tab. `renderRow` returns a keyed row. */
export function PastSection({ past, renderRow }) {
  const navigation = useNavigation();
  if (!past.data?.length) return null;

  const seeAll = { label: 'See all', onPress: () => navigation.navigate('PastViewings') };
  return (
    <ViewingSection title="Past viewings" action={past.hasMore ? seeAll : null}>
      <ListCard>{past.data.map(renderRow)}</ListCard>
    </ViewingSection>
  );
}
