import { useNavigation } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useLayoutEffect, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ColorSchemeContext } from '../../theme/theme';

/** Shows the torch switch in the header while `hasTorch`. Returns whether it is on. */
export function useTorchButton(hasTorch) {
  const navigation = useNavigation();
  const [isTorchOn, setIsTorchOn] = useState(false);

  useLayoutEffect(() => {
    if (!hasTorch) {
      return undefined;
    }
    // The header renders outside the screen's ColorSchemeContext.
    const renderButton = () => (
      <ColorSchemeContext value="dark">
        <IconButton
          icon={Flashlight}
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? 'primary' : 'surface'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </ColorSchemeContext>
    );
    navigation.setOptions({ headerRight: renderButton });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, hasTorch, isTorchOn]);

  return isTorchOn;
}
