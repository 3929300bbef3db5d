import Flashlight from 'lucide-react-native/icons/flashlight';
import { IconButton } from '../../components/IconButton';
import { BUTTON_HEIGHT, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export function TorchButton({ isOn, onChange }) {
  const styles = useStyles();

  return (
    <IconButton
      icon={Flashlight}
      label="Torch"
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'primary' : 'plain'}
      color="text"
      onPress={() => onChange(!isOn)}
      style={[styles.button, !isOn && styles.off]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { width: BUTTON_HEIGHT, height: 'auto', borderRadius: radii.button },
  off: { backgroundColor: colors.surfaceMuted },
}));
