import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useViewing } from '../../hooks/viewings/useViewing.js';
import { colors } from '../../theme/index.js';
import { QuestionnaireForm } from '../notes/QuestionnaireForm.js';

export function EditAnswersScreen({ navigation, route }) {
  const query = useViewing(route.params.viewingId);
  const connectivity = useConnectivity();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Your answers"
          subtitle={query.data?.property.title}
          onBack={navigation.goBack}
        />
      }
      banner={<OfflineBanner {...connectivity} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <QueryState query={query}>
        {(viewing) => (
          <>
            <AppText variant="label" color={colors.secondary}>
              Changes are saved as you go, and your report is updated to match.
            </AppText>
            <Card>
              <QuestionnaireForm viewing={viewing} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
