import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { useColors } from '../../theme/theme';
import { CheckRow } from './CheckRow';
import { RingtoneRow } from './RingtoneRow';
import { PressableSettingsRow } from './SettingsRow';
import { TestNotificationRow } from './TestNotificationRow';

function OtherChecksRow({ checks, isExpanded, onPress }) {
  const colors = useColors();
  const passedCount = checks.filter(check => !check.problem).length;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <PressableSettingsRow
      icon={ListChecks}
      label="Other checks"
      value={`${passedCount} of ${checks.length} OK`}
      valueColor={passedCount === checks.length ? 'success' : 'warning'}
      control={<Chevron size={18} color={colors.textMuted} />}
      isExpanded={isExpanded}
      onPress={onPress}
    />
  );
}

export function NotificationsSection({ checks }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const permissionCheck = checks.find(check => check.id === 'permission');
  const ringtoneCheck = checks.find(check => check.id === 'ringtone');
  const otherChecks = checks.filter(
    check => check !== permissionCheck && check !== ringtoneCheck,
  );

  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <Card>
        {permissionCheck && <CheckRow check={permissionCheck} />}
        <RingtoneRow problem={ringtoneCheck?.problem} />
        <TestNotificationRow />
        {otherChecks.length > 0 && (
          <OtherChecksRow
            checks={otherChecks}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded &&
          otherChecks.map(check => <CheckRow key={check.id} check={check} />)}
      </Card>
    </>
  );
}
