import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { ActionLayout } from '../../components/ActionLayout';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { parsePairingForm } from '../../domain/pairingInput';
import { useStartPairing } from '../../hooks/useStartPairing';
import { spacing } from '../../theme/metrics';
import { DiscardConfirmation } from './DiscardConfirmation';
import { useFormFocus } from './useFormFocus';

const EMPTY_FIELDS = { serverUrl: '', token: '' };
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};
// Some Android keyboards suggest and learn words in every other mode.
const TOKEN_KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
});

/** `route.params.values` prefills the form with a scanned code that failed. */
export function ManualEntryScreen({ route }) {
  const startPairing = useStartPairing();
  const [fields, setFields] = useState(route.params?.values ?? EMPTY_FIELDS);
  const [errors, setErrors] = useState({});
  const { serverUrlRef, tokenRef, scrollViewProps, measureServerUrlField } =
    useFormFocus();

  function changeField(name, text) {
    setFields(current => ({ ...current, [name]: text }));
    setErrors(current => ({ ...current, [name]: undefined }));
  }

  function submitForm() {
    const result = parsePairingForm(fields);
    if (result.errors) {
      setErrors(result.errors);
      (result.errors.serverUrl ? serverUrlRef : tokenRef).current.focus();
    } else {
      Keyboard.dismiss();
      startPairing(result.values);
    }
  }

  return (
    <ActionLayout
      {...scrollViewProps}
      contentStyle={styles.form}
      actions={<Button label="Submit" onPress={submitForm} />}
    >
      <AppText color="textSecondary">
        You’ll find both in your profile on the server, under the mobile
        connection option.
      </AppText>
      <View onLayout={measureServerUrlField}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          ref={serverUrlRef}
          label="Server URL"
          placeholder="https://alerts.example.com"
          keyboardType="url"
          returnKeyType="next"
          submitBehavior="submit"
          value={fields.serverUrl}
          error={errors.serverUrl}
          onChangeText={text => changeField('serverUrl', text)}
          onSubmitEditing={() => tokenRef.current.focus()}
        />
      </View>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        ref={tokenRef}
        label="Pairing token"
        isMonospace
        keyboardType={TOKEN_KEYBOARD_TYPE}
        returnKeyType="go"
        submitBehavior="submit"
        value={fields.token}
        error={errors.token}
        onChangeText={text => changeField('token', text)}
        onSubmitEditing={submitForm}
      />
      <DiscardConfirmation
        hasText={Boolean(fields.serverUrl || fields.token)}
      />
    </ActionLayout>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg + spacing.xs, paddingVertical: spacing.md },
});
