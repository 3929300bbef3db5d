import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SEVERITY_APPEARANCE = {
  critical: { label: 'Critical', icon: OctagonAlert, tone: 'critical' },
  high: { label: 'High', icon: TriangleAlert, tone: 'high' },
  medium: { label: 'Medium', icon: CircleAlert, tone: 'medium' },
  low: { label: 'Low', icon: Info, tone: 'low' },
};

export const STATUS_APPEARANCE = {
  triggered: { label: 'Triggered', icon: BellRing, tone: 'danger' },
  acknowledged: { label: 'Acknowledged', icon: Check, tone: 'acknowledged' },
  resolved: { label: 'Resolved', icon: CheckCheck, tone: 'resolved' },
};
