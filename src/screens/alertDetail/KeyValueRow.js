import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/metrics';
import { LinkedText } from './LinkedText';

/** The value moves below the name when the two do not fit on one line. */
export function KeyValueRow({ name, value, isMonospace, nameStyle }) {
  return (
    <View style={styles.row}>
      <AppText
        variant={isMonospace ? 'monospace' : 'secondary'}
        color="textMuted"
        selectable
        style={[styles.name, nameStyle]}
      >
        {name}
      </AppText>
      <LinkedText
        text={value || '—'}
        variant={isMonospace ? 'monospace' : 'body'}
        color={value ? 'text' : 'textMuted'}
        style={styles.value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 9,
  },
  name: { minWidth: '27%', maxWidth: '100%', textAlign: 'left' },
  value: { maxWidth: '100%' },
});
