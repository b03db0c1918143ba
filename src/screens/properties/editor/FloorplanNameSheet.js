import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FILE_NAME_MAX_LENGTH } from '../../../../functions/domain/media.js';
import { floorplanNameSchema } from '../../../../functions/domain/properties.js';
import { Button } from '../../../components/common/Button.js';
import { FormTextField } from '../../../components/common/FormTextField.js';
import { Sheet } from '../../../components/common/Sheet.js';

export function FloorplanNameSheet({ floorplan, onRename, onClose }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: floorplan.name },
    resolver: zodResolver(floorplanNameSchema),
  });

  const submitName = handleSubmit(({ name }) => {
    onRename(name);
    onClose();
  });

  return (
    <Sheet
      isVisible
      title="Rename floorplan"
      onClose={onClose}
      footer={<Button label="Rename" onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Tenants see this name, such as “Ground floor”."
        characterLimit={FILE_NAME_MAX_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
