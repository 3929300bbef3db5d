import BellOff from 'lucide-react-native/icons/bell-off';
import LinkBroken from 'lucide-react-native/icons/link-broken';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const CONTENT_BY_REASON = {
  revoked: {
    tone: 'danger',
    icon: BellOff,
    title: 'This device was disconnected from the server',
    message: 'You won’t be paged on this phone until you pair it again.',
  },
  unpairedLocally: {
    tone: 'warning',
    icon: LinkBroken,
    title: 'Unpaired on this phone only',
    message: 'Remove this device in your server’s web interface too.',
  },
};

function describeNotice({ reason, unsentActionCount }) {
  const content = CONTENT_BY_REASON[reason];
  if (!unsentActionCount) {
    return content;
  }
  const discardMessage =
    unsentActionCount === 1
      ? '1 unsent action was discarded.'
      : `${unsentActionCount} unsent actions were discarded.`;
  return { ...content, message: `${discardMessage} ${content.message}` };
}

/** Says why the phone is no longer paired. */
export function WelcomeNotice({ notice }) {
  const content = describeNotice(notice);
  useAnnouncement(`${content.title}. ${content.message}`);

  return <EmptyState {...content} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
