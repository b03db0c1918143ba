import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import {
  ADDRESS_MAX_LENGTH,
  DESCRIPTION_MAX_LENGTH,
  TITLE_MAX_LENGTH,
} from '../../../../functions/domain/properties.js';
import { Card } from '../../../components/common/Card.js';
import { FormTextField } from '../../../components/common/FormTextField.js';
import { SectionHeader } from '../../../components/common/SectionHeader.js';
import { sizes, spacing } from '../../../theme/index.js';
import { RentFields } from './RentFields.js';
import { RoomCountField } from './RoomCountField.js';

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Memoised, because the editor renders for every keystroke and imported file. */
export const DetailFields = memo(function DetailFields({
  control,
  currencyOptions,
  registerField,
}) {
  return (
    <View style={styles.section}>
      <SectionHeader title="Details" style={styles.header} />
      <Card style={styles.fields}>
        <View ref={registerField('title')}>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="Bright two-bed flat near the park"
            characterLimit={TITLE_MAX_LENGTH}
            {...NEXT_FIELD_PROPS}
          />
        </View>
        <View ref={registerField('addressText')}>
          <FormTextField
            control={control}
            name="addressText"
            label="Address"
            placeholder="Street and town"
            icon="map-marker-outline"
            characterLimit={ADDRESS_MAX_LENGTH}
            autoCapitalize="words"
            autoComplete="street-address"
            {...NEXT_FIELD_PROPS}
          />
        </View>
        <View ref={registerField('rentAmount')}>
          <RentFields control={control} currencyOptions={currencyOptions} />
        </View>
        <View style={styles.roomCounts}>
          <RoomCountField control={control} name="bedrooms" label="Bedrooms" />
          <RoomCountField control={control} name="bathrooms" label="Bathrooms" />
        </View>
        <View ref={registerField('description')}>
          <FormTextField
            control={control}
            name="description"
            label="Description"
            placeholder="What makes it a good home? Mention light, storage, transport and bills."
            characterLimit={DESCRIPTION_MAX_LENGTH}
            multiline
          />
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { minHeight: sizes.touchTarget },
  fields: { gap: spacing.lg },
  roomCounts: { flexDirection: 'row', gap: spacing.md },
});
