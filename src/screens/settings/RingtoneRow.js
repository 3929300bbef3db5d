import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, Switch, View } from 'react-native';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { useColors } from '../../theme/theme';
import { PressableSettingsRow } from './SettingsRow';

/** The whole row toggles, because a native switch is smaller than a touch target. */
export function RingtoneRow({ problem }) {
  const colors = useColors();
  const { setRingEnabled } = useApplication();
  const ringEnabled = useApplicationState(state => state.ringEnabled);

  return (
    <PressableSettingsRow
      role="switch"
      icon={Volume2}
      label="Ringtone"
      value={problem?.value}
      valueColor="warning"
      advice={problem?.advice}
      isChecked={ringEnabled}
      onPress={() => setRingEnabled(!ringEnabled)}
      control={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={ringEnabled}
            thumbColor={colors.onPrimary}
            trackColor={{ true: colors.primary, false: colors.textMuted }}
            ios_backgroundColor={colors.textMuted}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
