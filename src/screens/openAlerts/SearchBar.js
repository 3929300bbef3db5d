import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';

export function SearchBar({ query, onChange, onClose }) {
  const styles = useStyles();
  const colors = useColors();

  useAndroidBack(onClose, { isEnabled: useIsFocused() });

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Search size={18} color={colors.textMuted} />
        <TextInput
          aria-label="Search alerts"
          placeholder="Title, service or label"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.link}
          value={query}
          onChangeText={onChange}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
      </View>
      <TextButton label="Cancel" onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: 16,
  },
}));
