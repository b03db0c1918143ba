import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../../functions/domain/text.js';
import { AppText } from '../../../components/common/AppText.js';
import { ListCard } from '../../../components/common/Card.js';
import { Icon } from '../../../components/common/Icon.js';
import { ListRow } from '../../../components/common/ListRow.js';
import { Notice } from '../../../components/common/Notice.js';
import { Sheet } from '../../../components/common/Sheet.js';
import {
  FLOORPLAN_THUMBNAIL_SIZE,
  FloorplanThumbnail,
} from '../../../components/properties/FloorplanThumbnail.js';
import { useQuestionnaire } from '../../../hooks/questionnaires/useQuestionnaire.js';
import { colors, radii, spacing } from '../../../theme/index.js';

function getQuestionnaireSubtitle(questions, isOwner) {
  if (!questions) return 'Questions for tenants';
  if (questions.length === 0) return 'Add questions for tenants';
  const countText = formatCount(questions.length, 'question');
  return isOwner ? `${countText} for tenants` : `${countText} for your viewing`;
}

function QuestionSheet({ isVisible, questions, onClose }) {
  return (
    <Sheet
      isVisible={isVisible}
      title="Questionnaire"
      subtitle="You can answer during the viewing."
      onClose={onClose}
    >
      {questions.map((question, index) => (
        <View key={question.id} style={styles.question}>
          <AppText weight="semibold" color={colors.primary} style={styles.questionNumber}>
            {index + 1}
          </AppText>
          <AppText style={styles.questionText}>{question.text}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

/** The floorplans and the questionnaire. The owner edits the questions; a tenant reads them. */
export function ResourceRows({ property, mediaQuery, isOwner }) {
  const navigation = useNavigation();
  const questions = useQuestionnaire(property.id).data?.questions;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const floorplans = mediaQuery.data?.floorplans ?? [];
  const hasQuestionnaireRow = isOwner || questions?.length > 0;

  function openQuestionnaire() {
    if (isOwner) navigation.navigate('QuestionnaireBuilder', { propertyId: property.id });
    else setIsSheetVisible(true);
  }

  return (
    <>
      {mediaQuery.status === 'error' && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message="We couldn’t load the photos and floorplans."
          action={{ label: 'Retry', onPress: mediaQuery.refresh }}
        />
      )}
      {(floorplans.length > 0 || hasQuestionnaireRow) && (
        <ListCard>
          {floorplans.map((floorplan) => (
            <ListRow
              key={floorplan.id}
              leading={<FloorplanThumbnail floorplan={floorplan} />}
              title={floorplan.name}
              subtitle={
                floorplan.pageCount
                  ? `Floorplan · PDF · ${formatCount(floorplan.pageCount, 'page')}`
                  : 'Floorplan · Image'
              }
              onPress={() =>
                navigation.navigate('DocumentViewer', { title: property.title, file: floorplan })
              }
              style={styles.row}
            />
          ))}
          {hasQuestionnaireRow && (
            <ListRow
              leading={
                <View style={styles.questionnaireIcon}>
                  <Icon name="clipboard-text-outline" size={24} color={colors.primary} />
                </View>
              }
              title="Questionnaire"
              subtitle={getQuestionnaireSubtitle(questions, isOwner)}
              onPress={openQuestionnaire}
              style={styles.row}
            />
          )}
        </ListCard>
      )}
      <QuestionSheet
        isVisible={isSheetVisible}
        questions={questions ?? []}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  questionnaireIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: FLOORPLAN_THUMBNAIL_SIZE,
    height: FLOORPLAN_THUMBNAIL_SIZE,
    borderRadius: radii.small,
    backgroundColor: colors.tint,
  },
  question: { flexDirection: 'row', gap: spacing.sm },
  questionNumber: { minWidth: spacing.xl },
  questionText: { flex: 1 },
});
