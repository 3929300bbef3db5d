import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';

/** While `hasText`, asks before any back navigation removes the screen. */
export function DiscardConfirmation({ hasText }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasText, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title="Discard these details?"
      message="This phone isn’t paired yet, and what you entered won’t be kept."
      confirmButton={{
        label: 'Discard',
        variant: 'danger',
        onPress() {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
