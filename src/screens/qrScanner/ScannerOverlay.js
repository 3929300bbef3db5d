import { useHeaderHeight } from '@react-navigation/elements';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ManualEntryButton } from './ManualEntryButton';
import { ScanFrame } from './ScanFrame';

const MAX_FRAME_SIZE = 264;
const MAX_FRAME_HEIGHT_RATIO = 0.38;

/** Dims the camera picture around the frame, so that text on it stays legible. */
export function ScannerOverlay({ scanError, torchButton }) {
  const styles = useStyles();
  const headerStyle = { height: useHeaderHeight() };
  const frameSize = Math.min(
    MAX_FRAME_SIZE,
    Math.round(useSafeAreaFrame().height * MAX_FRAME_HEIGHT_RATIO),
  );
  useAnnouncement(scanError);

  return (
    <>
      <View style={[styles.scrim, headerStyle]} />
      <ScrollView
        bounces={false}
        overScrollMode="never"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.scrim, styles.topArea]} />
        <View style={styles.row}>
          <View style={[styles.scrim, styles.flexible]} />
          <ScanFrame size={frameSize} hasError={scanError !== null} />
          <View style={[styles.scrim, styles.flexible]} />
        </View>
        <View style={[styles.scrim, styles.bottomArea]}>
          <View style={styles.message}>
            {scanError ? (
              <Banner
                icon={TriangleExclamationPoint}
                title={scanError}
                message="Scan the code in your profile, or enter the details manually."
              />
            ) : (
              <AppText isCentered style={styles.hint}>
                Point the camera at the code in your profile on the server.
              </AppText>
            )}
          </View>
        </View>
      </ScrollView>
      <ActionBar style={[styles.scrim, styles.row]}>
        <ManualEntryButton style={styles.flexible} />
        {torchButton}
      </ActionBar>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1 },
  topArea: { flexGrow: 3, minHeight: spacing.lg },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  bottomArea: { flexGrow: 2, alignItems: 'center', paddingHorizontal: GUTTER },
  // minHeight keeps the frame still when an error replaces the hint.
  message: {
    width: '100%',
    maxWidth: 304,
    minHeight: 112,
    paddingTop: spacing.xl,
  },
  hint: { paddingHorizontal: spacing.xxl },
}));
