import { getValidQuestions } from '../../../functions/domain/questionnaires.js';
import { useProperties } from '../properties/useProperties.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The landlord's other properties that have questions, as `[{ property, questions }]`. */
export function useQuestionSources(excludedPropertyId) {
  const { questionnaires } = useServices();
  const { data: properties = [] } = useProperties();
  const { data: records = [] } = useLiveQuery(questionnaires.observeOwnQuestionnaires());
  const recordsByPropertyId = new Map(records.map((record) => [record.propertyId, record]));

  return properties
    .filter((property) => property.id !== excludedPropertyId)
    .map((property) => ({
      property,
      questions: getValidQuestions(recordsByPropertyId.get(property.id)),
    }))
    .filter(({ questions }) => questions.length > 0);
}
