import CloudOff from 'lucide-react-native/icons/cloud-off';
import ServerOff from 'lucide-react-native/icons/server-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

const ICON_SIZE = 56;

const CONTENT_BY_STATUS = {
  waiting: {
    title: 'Asking your server’s assistant…',
    message: 'This can take a few seconds.',
  },
  notEnabled: {
    icon: ServerOff,
    tone: 'neutral',
    title: 'Not enabled on your server',
    message: 'Ask its administrator to turn on the assistant.',
  },
  failed: {
    icon: CloudOff,
    tone: 'warning',
    title: 'Couldn’t get an answer',
    message: 'Check your connection, then retry.',
  },
};

/** Every state of the sheet that has no answer to show. */
export function AssistantStatus({ status }) {
  const colors = useColors();
  const { icon, tone, title, message } = CONTENT_BY_STATUS[status];
  useAnnouncement(title);

  return (
    <View accessible aria-busy={status === 'waiting'} style={styles.status}>
      <View style={styles.icon}>
        {status === 'waiting' ? (
          <ActivityIndicator size="large" color={colors.link} />
        ) : (
          <IconBadge icon={icon} tone={tone} size={ICON_SIZE} />
        )}
      </View>
      <AppText variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingVertical: spacing.xl },
  icon: {
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
});
