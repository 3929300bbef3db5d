import { StyleSheet, View } from 'react-native';
import { SEVERITY_APPEARANCE } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { getAlertTitle } from '../../domain/alert';
import { formatQuantity } from '../../domain/numberFormat';
import { useApplicationState } from '../../hooks/useApplication';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { incomingCallColors, lightColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { MAX_TITLE_SCALE } from '../../theme/typography';

const LONG_TITLE_LENGTH = 52;

export function CallSummary({ alert }) {
  const summaryRef = useScreenReaderFocus();
  const { label, icon: SeverityIcon } = SEVERITY_APPEARANCE[alert.severity];
  const severityStyle = { color: lightColors[alert.severity] };
  const title = getAlertTitle(alert);

  return (
    <View ref={summaryRef} accessible aria-live="polite" style={styles.summary}>
      <View style={[styles.pill, styles.severity]}>
        <SeverityIcon size={16} color={severityStyle.color} />
        <AppText variant="bodyStrong" style={severityStyle}>
          {label}
        </AppText>
      </View>
      <AppText
        variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'screenTitle'}
        numberOfLines={4}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        isCentered
      >
        {title}
      </AppText>
      {alert.service ? (
        <AppText
          variant="bodyLarge"
          color="textSecondary"
          numberOfLines={1}
          isCentered
        >
          {alert.service}
        </AppText>
      ) : null}
      <CallCounter />
    </View>
  );
}

/** Subscribes by itself, so that a burst renders only this part of the call. */
function CallCounter() {
  const otherAlertCount = useApplicationState(({ incomingCall }) =>
    incomingCall ? incomingCall.alerts.length - 1 : 0,
  );

  if (otherAlertCount === 0) {
    return null;
  }
  return (
    <View style={[styles.pill, styles.counter]}>
      <AppText
        variant="bodyStrong"
        isTabular
      >{`+${formatQuantity(otherAlertCount, 'more alert')}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  severity: { backgroundColor: lightColors.surface },
  counter: { backgroundColor: incomingCallColors.translucentSurface },
});
