import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleExclamationPoint from 'lucide-react-native/icons/circle-exclamation-point';
import Info from 'lucide-react-native/icons/info';
import OctagonExclamationPoint from 'lucide-react-native/icons/octagon-exclamation-point';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';

export const SEVERITY_APPEARANCE = {
  critical: {
    label: 'Critical',
    icon: OctagonExclamationPoint,
    tone: 'critical',
  },
  high: { label: 'High', icon: TriangleExclamationPoint, tone: 'high' },
  medium: { label: 'Medium', icon: CircleExclamationPoint, tone: 'medium' },
  low: { label: 'Low', icon: Info, tone: 'low' },
};

export const STATUS_APPEARANCE = {
  triggered: { label: 'Triggered', icon: BellRing, tone: 'danger' },
  acknowledged: { label: 'Acknowledged', icon: Check, tone: 'acknowledged' },
  resolved: { label: 'Resolved', icon: CheckCheck, tone: 'resolved' },
};
