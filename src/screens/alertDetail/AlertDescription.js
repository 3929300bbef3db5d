import { useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import {
  getDescriptionExcerpt,
  splitDescriptionBlocks,
} from '../../domain/alertDescription';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { LinkedText } from './LinkedText';

export function AlertDescription({ description }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  if (description === '') {
    return null;
  }
  const excerpt = getDescriptionExcerpt(description);
  const blocks = splitDescriptionBlocks(
    excerpt && !isExpanded ? excerpt : description,
  );

  return (
    <View style={styles.description}>
      {blocks.map(({ text, isStackTrace }, index) =>
        isStackTrace ? (
          <View key={index} style={styles.stackTrace}>
            <LinkedText text={text} variant="monospace" color="textSecondary" />
          </View>
        ) : (
          <LinkedText key={index} text={text} color="textSecondary" />
        ),
      )}
      {excerpt !== null && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Show full description'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  description: { gap: spacing.sm },
  stackTrace: {
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
  toggle: { marginVertical: -spacing.sm },
}));
