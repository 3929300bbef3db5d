import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { Button } from '../../components/Button';

export function ManualEntryButton({ variant = 'secondary', style }) {
  const navigation = useNavigation();

  return (
    <Button
      label="Enter manually"
      icon={Keyboard}
      variant={variant}
      onPress={() => navigation.navigate('ManualEntry')}
      style={style}
    />
  );
}
