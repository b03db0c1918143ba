import { useMemo } from 'react';
import { getValidQuestions } from '../../../functions/domain/questionnaires.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** A live query whose `data` is `{ questions }`, also for a property without a questionnaire. */
export function useQuestionnaire(propertyId) {
  const { questionnaires } = useServices();
  const query = useLiveQuery(questionnaires.observeQuestionnaire(propertyId));

  return useMemo(
    () =>
      query.status === 'ready'
        ? { ...query, data: { questions: getValidQuestions(query.data) } }
        : query,
    [query],
  );
}
