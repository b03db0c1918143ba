import { useState } from 'react';
import { filterUnusedQuestions } from '../../../functions/domain/questionnaires.js';
import { formatCount } from '../../../functions/domain/text.js';
import { Button } from '../../components/common/Button.js';
import { ListCard } from '../../components/common/Card.js';
import { Sheet } from '../../components/common/Sheet.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { useQuestionSources } from '../../hooks/questionnaires/useQuestionSources.js';
import { showToast } from '../../utils/toast.js';

function formatCopyResult(addedCount, candidateCount) {
  if (candidateCount === 0) return 'You already have all of those questions';
  if (addedCount === candidateCount) return `${formatCount(addedCount, 'question')} copied`;
  return `${addedCount} of ${candidateCount} copied. The questionnaire is full.`;
}

/** Renders nothing unless another of the landlord's properties has questions. */
export function CopyQuestions({ propertyId, editor }) {
  const sources = useQuestionSources(propertyId);
  const [isOpen, setIsOpen] = useState(false);
  if (sources.length === 0) return null;

  function copyQuestions(sourceQuestions) {
    const candidates = filterUnusedQuestions(sourceQuestions, editor.questions);
    showToast(formatCopyResult(editor.addQuestions(candidates), candidates.length));
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label="Copy from another property"
        icon="content-copy"
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title="Copy questions from" onClose={() => setIsOpen(false)}>
        <ListCard>
          {sources.map(({ property, questions }) => (
            <PropertyRow
              key={property.id}
              property={property}
              details={[formatCount(questions.length, 'question')]}
              onPress={() => copyQuestions(questions)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
