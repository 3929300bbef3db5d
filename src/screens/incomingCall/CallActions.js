import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { incomingCallColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

export function CallActions({ alertId, onAcknowledge, onOpen, onSilence }) {
  const { haptics } = useUiAdapters();
  const pressedAlertIdRef = useRef(null);

  // A more severe alert can replace the shown one while the finger is down.
  function storePressedAlertId() {
    pressedAlertIdRef.current = alertId;
  }

  function acknowledgePressedAlert() {
    // A screen reader activates a button without a press-in.
    const pressedAlertId = pressedAlertIdRef.current ?? alertId;
    pressedAlertIdRef.current = null;
    haptics.playAction();
    onAcknowledge(pressedAlertId);
  }

  return (
    <ActionBar style={styles.bar}>
      <Button
        label="Acknowledge"
        icon={Check}
        variant="inverse"
        isLarge
        onPressIn={storePressedAlertId}
        onPress={acknowledgePressedAlert}
      />
      <ButtonRow>
        <Button
          label="Silence"
          icon={BellOff}
          variant="secondary"
          onPress={onSilence}
          style={styles.translucentButton}
        />
        <Button
          label="Open"
          icon={ChevronRight}
          variant="secondary"
          onPress={() => onOpen(alertId)}
          style={[styles.translucentButton, styles.trailingIcon]}
        />
      </ButtonRow>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xl },
  translucentButton: {
    minHeight: 60,
    borderRadius: 20,
    backgroundColor: incomingCallColors.translucentSurface,
  },
  trailingIcon: { flexDirection: 'row-reverse' },
});
