import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatRent, parseRentAmount, RENT_PERIODS } from '../../../../functions/domain/rent.js';
import { AppText } from '../../../components/common/AppText.js';
import { Chip } from '../../../components/common/Chip.js';
import { Field } from '../../../components/common/Field.js';
import { FormTextField } from '../../../components/common/FormTextField.js';
import { PickerField } from '../../../components/common/PickerField.js';
import { colors, spacing } from '../../../theme/index.js';

const PERIOD_LABELS = { week: 'Per week', month: 'Per month' };

export function RentFields({ control, currencyOptions }) {
  const { field: currency } = useController({ control, name: 'currencyCode' });
  const { field: period } = useController({ control, name: 'rentPeriod' });
  const { amount } = parseRentAmount(useWatch({ control, name: 'rentAmount' }));
  // Separators differ between countries, so the hint shows how the typed amount was read.
  const rent = { rentAmount: amount, currencyCode: currency.value, rentPeriod: period.value };

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="rentAmount"
        label="Rent"
        hint={amount ? `Tenants will see ${formatRent(rent)}` : null}
        inputMode="decimal"
        enterKeyHint="done"
        trailing={
          <AppText color={colors.secondary} style={styles.currencyCode}>
            {currency.value}
          </AppText>
        }
      />
      <Field label="Rent period">
        <View role="radiogroup" aria-label="Rent period" style={styles.periods}>
          {RENT_PERIODS.map((option) => (
            <Chip
              key={option}
              label={PERIOD_LABELS[option]}
              isSelected={option === period.value}
              onPress={() => period.onChange(option)}
              style={styles.period}
            />
          ))}
        </View>
      </Field>
      <PickerField
        label="Currency"
        options={currencyOptions}
        value={currency.value}
        onChange={currency.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  currencyCode: { paddingRight: spacing.md },
  periods: { flexDirection: 'row', gap: spacing.md },
  period: { flex: 1 },
});
