import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

const STEPS = [
  { id: 'server', label: 'Checking the server', icon: Server },
  { id: 'notifications', label: 'Setting up notifications', icon: Bell },
  { id: 'device', label: 'Pairing this phone', icon: Smartphone },
];

const APPEARANCE_BY_STATUS = {
  done: { spokenStatus: 'done', tone: 'success', icon: Check },
  active: { spokenStatus: 'in progress', tone: 'info' },
  failed: { spokenStatus: 'failed', tone: 'danger', icon: X },
  pending: { spokenStatus: 'not started', tone: 'neutral' },
};

function StepRow({ step, status }) {
  const colors = useColors();
  const { spokenStatus, tone, icon = step.icon } = APPEARANCE_BY_STATUS[status];
  useAnnouncement(status === 'active' ? step.label : null);

  return (
    <View
      accessible
      aria-label={`${step.label}, ${spokenStatus}`}
      style={styles.row}
    >
      <IconBadge icon={icon} tone={tone} size={28} />
      <AppText
        color={status === 'pending' ? 'textMuted' : 'text'}
        style={styles.label}
      >
        {step.label}
      </AppText>
      {status === 'active' && <ActivityIndicator color={colors.link} />}
    </View>
  );
}

export function PairingSteps({ currentStepId, hasFailed }) {
  const currentIndex = STEPS.findIndex(step => step.id === currentStepId);

  function getStepStatus(index) {
    if (index === currentIndex) {
      return hasFailed ? 'failed' : 'active';
    }
    return index < currentIndex ? 'done' : 'pending';
  }

  return (
    <Card>
      {STEPS.map((step, index) => (
        <StepRow key={step.id} step={step} status={getStepStatus(index)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
