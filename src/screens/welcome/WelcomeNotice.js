import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApplicationState } from '../../hooks/useApplication';
import { spacing } from '../../theme/metrics';

const BANNER_BY_REASON = {
  revoked: {
    tone: 'danger',
    icon: Unlink,
    title: 'This device was disconnected from the server',
    message: 'Pair it again to get alerts.',
  },
  unpairedLocally: {
    tone: 'warning',
    icon: CloudOff,
    title: 'Unpaired on this phone only',
    message: 'Remove this device in your server’s web interface too.',
  },
};

function describeNotice({ reason, unsentActionCount }) {
  const banner = BANNER_BY_REASON[reason];
  if (!unsentActionCount) {
    return banner;
  }
  const discardMessage =
    unsentActionCount === 1
      ? '1 unsent action was discarded.'
      : `${unsentActionCount} unsent actions were discarded.`;
  return { ...banner, message: `${discardMessage} ${banner.message}` };
}

/** Says why the phone is no longer paired. Renders nothing on a first run. */
export function WelcomeNotice() {
  const notice = useApplicationState(state => state.welcomeNotice);
  const banner = notice && describeNotice(notice);
  useAnnouncement(banner && `${banner.title}. ${banner.message}`);

  return banner && <Banner {...banner} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, paddingVertical: spacing.xs },
});
