import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Maximize from 'lucide-react-native/icons/maximize';
import Moon from 'lucide-react-native/icons/moon';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useColors } from '../../theme/theme';
import { SettingsRow } from './SettingsRow';

const ICON_BY_CHECK_ID = {
  permission: Bell,
  pushRegistration: RadioTower,
  sound: Volume2,
  callChannel: PhoneIncoming,
  alertChannel: BellRing,
  ringer: Volume2,
  doNotDisturb: Moon,
  timeSensitive: Clock,
  fullScreen: Maximize,
  battery: BatteryMedium,
};

export function CheckRow({ check }) {
  const colors = useColors();
  const { id, label, value, problem } = check;

  return (
    <SettingsRow
      icon={ICON_BY_CHECK_ID[id]}
      label={label}
      value={value}
      valueColor={problem ? 'warning' : 'success'}
      control={
        problem && <TriangleExclamationPoint size={18} color={colors.warning} />
      }
    />
  );
}
