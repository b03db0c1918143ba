import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ placeholder, value, onChangeText, style }) {
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
