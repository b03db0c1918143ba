import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  QUESTION_TEXT_MAX_LENGTH,
  QUESTION_TYPE_LABELS,
  questionContentSchema,
} from '../../../functions/domain/questionnaires.js';
import { Button } from '../../components/common/Button.js';
import { Dialog } from '../../components/common/Dialog.js';
import { FormTextField } from '../../components/common/FormTextField.js';
import { PickerField } from '../../components/common/PickerField.js';
import { Sheet } from '../../components/common/Sheet.js';
import { AnswerPreview } from './AnswerPreview.js';
import { OptionFields } from './OptionFields.js';

const TYPE_OPTIONS = Object.entries(QUESTION_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Edits `question`, or a new question when it has no `id`. */
export function QuestionSheet({ question, onSubmit, onClose }) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  // iOS strands a sheet that closes while it is still presenting a dialog.
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(questionContentSchema),
    defaultValues: {
      text: question.text ?? '',
      type: question.type ?? 'yesno',
      options: question.options ?? ['', ''],
    },
  });
  const { field: typeField } = useController({ control, name: 'type' });

  return (
    <Sheet
      isVisible
      title={question.id ? 'Edit question' : 'New question'}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      footer={<Button label="Done" onPress={handleSubmit(onSubmit)} />}
    >
      <FormTextField
        control={control}
        name="text"
        label="Question"
        placeholder="What would you like to ask?"
        multiline
        characterLimit={QUESTION_TEXT_MAX_LENGTH}
        inputStyle={styles.text}
      />
      <PickerField
        label="Answer type"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value === 'choice' && <OptionFields control={control} />}
      <AnswerPreview control={control} />
      <Dialog
        isVisible={isConfirmingClose && !isDiscarding}
        isDestructive
        title="Discard what you typed?"
        message="Your changes to this question will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => setIsDiscarding(true)}
        onDismissed={isDiscarding ? onClose : undefined}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 72 },
});
