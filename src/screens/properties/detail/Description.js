import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { spacing } from '../../../theme/index.js';

const COLLAPSED_LINE_COUNT = 4;
const COLLAPSIBLE_LENGTH = 220;

export function Description({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <AppText
        variant="bodySmall"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsible && (
        <Button
          variant="text"
          isCompact
          label={isExpanded ? 'Show less' : 'Show more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
});
