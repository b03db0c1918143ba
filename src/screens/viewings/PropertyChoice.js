import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { searchItems } from '../../../functions/domain/search.js';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { Field } from '../../components/common/Field.js';
import { Icon } from '../../components/common/Icon.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SearchField } from '../../components/common/SearchField.js';
import { Sheet } from '../../components/common/Sheet.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { colors, spacing } from '../../theme/index.js';

// A sheet is not virtualised, so a longer list is narrowed by search.
const MAX_LISTED_COUNT = 12;

function PropertySheet({ properties, selectedId, onSelect, ...sheetProps }) {
  const [searchText, setSearchText] = useState('');
  const matches = searchItems(
    properties,
    searchText,
    (item) => `${item.title} ${item.addressText}`,
  );

  return (
    <Sheet title="Choose a property" contentStyle={styles.sheet} {...sheetProps}>
      {properties.length > MAX_LISTED_COUNT && (
        <SearchField
          placeholder="Search by title or address"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.slice(0, MAX_LISTED_COUNT).map((property) => (
        <PropertyRow
          key={property.id}
          role="radio"
          aria-checked={property.id === selectedId}
          property={property}
          trailing={
            property.id === selectedId ? (
              <Icon name="check-circle" size={24} color={colors.primary} />
            ) : (
              <Icon name="circle-outline" size={24} color={colors.inputBorder} />
            )
          }
          onPress={() => onSelect(property.id)}
          style={styles.option}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_LISTED_COUNT) && (
        <AppText variant="label" color={colors.secondary} align="center" style={styles.option}>
          {matches.length === 0
            ? 'No active property matches that.'
            : `Search to find the other ${matches.length - MAX_LISTED_COUNT}.`}
        </AppText>
      )}
    </Sheet>
  );
}

export function PropertyChoice({ properties, property, error, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);
  const chevron = <Icon name="chevron-down" size={22} />;

  function selectProperty(propertyId) {
    onChange(propertyId);
    setIsSheetVisible(false);
  }

  return (
    <Field error={error}>
      <Card isPadded={false} style={error && styles.invalid}>
        {property ? (
          <PropertyRow
            property={property}
            {...(properties.length > 1 && { trailing: chevron, onPress: openSheet })}
          />
        ) : (
          <ListRow
            title="Choose a property"
            subtitle="The home you’ll be showing"
            leading={<IconCircle name="home-outline" size={56} />}
            trailing={chevron}
            onPress={openSheet}
            style={styles.placeholder}
          />
        )}
      </Card>
      <PropertySheet
        isVisible={isSheetVisible}
        properties={properties}
        selectedId={property?.id}
        onSelect={selectProperty}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.danger },
  placeholder: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  sheet: { gap: 0 },
  option: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
