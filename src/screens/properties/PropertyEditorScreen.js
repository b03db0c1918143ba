import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useInitialDraft } from '../../hooks/properties/useInitialDraft.js';
import { PropertyEditor } from './editor/PropertyEditor.js';
import { PropertyUnavailable } from './PropertyUnavailable.js';

export function PropertyEditorScreen({ navigation, route }) {
  const query = useInitialDraft(route.params?.propertyId);
  const closeEditor = () => navigation.goBack();

  if (query.data) return <PropertyEditor initialDraft={query.data} />;
  return (
    <Screen header={<ScreenHeader title="Edit property" onClose={closeEditor} />}>
      <QueryState query={query} empty={<PropertyUnavailable onBack={closeEditor} />} />
    </Screen>
  );
}
