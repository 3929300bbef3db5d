import { useEffect } from 'react';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { incomingCallColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { ColorSchemeContext } from '../../theme/theme';
import { CallActions } from './CallActions';
import { CallGradient } from './CallGradient';
import { CallSummary } from './CallSummary';
import { PulsingBell } from './PulsingBell';

/** Render only while a call is active. Both roots do, so it uses no navigation hook. */
export function IncomingCallScreen({ onAcknowledge, onOpen }) {
  const { silenceIncomingCall } = useApplication();
  const alert = useApplicationState(state => state.incomingCall?.alerts[0]);
  const insetStyle = { paddingTop: useSafeAreaInsets().top };
  const severityColors = incomingCallColors[alert.severity];

  useAndroidBack(silenceIncomingCall);

  // An open keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ColorSchemeContext value="dark">
      <View
        testID="incoming-call"
        onAccessibilityEscape={() => silenceIncomingCall()}
        style={[styles.screen, insetStyle]}
      >
        <StatusBar barStyle="light-content" />
        <CallGradient topColor={severityColors.gradientTop} />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="sectionLabel" isCentered>
            Incoming alert
          </AppText>
          <PulsingBell color={severityColors.icon} />
          <CallSummary alert={alert} />
        </ScrollView>
        <CallActions
          alertId={alert.alertId}
          onAcknowledge={onAcknowledge}
          onOpen={onOpen}
          onSilence={() => silenceIncomingCall()}
        />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: incomingCallColors.gradientBottom },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
