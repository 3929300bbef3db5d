import CheckCheck from 'lucide-react-native/icons/check-check';
import Info from 'lucide-react-native/icons/info';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { getAlertTitle } from '../../domain/alert';
import { formatQuantity } from '../../domain/numberFormat';
import {
  getNoteLength,
  isActionAllowed,
  MAX_NOTE_LENGTH,
} from '../../domain/pendingActions';
import { useAlert } from '../../hooks/useAlerts';
import { ActionBar } from '../ActionBar';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { SheetBody } from '../sheet/SheetBody';
import { TextField } from '../TextField';

export function ResolveForm({
  alertId,
  initialNote,
  onNoteChange,
  onResolve,
  onCancel,
}) {
  const alert = useAlert(alertId);
  const [note, setNote] = useState(initialNote);
  const bodyRef = useRef(null);
  const inputRef = useRef(null);
  const noteLength = getNoteLength(note);
  const excessLength = noteLength - MAX_NOTE_LENGTH;
  const isAlertOpen =
    alert !== undefined && isActionAllowed(alert.status, 'resolve');

  function changeNote(text) {
    setNote(text);
    onNoteChange(text);
  }

  // The keyboard can shrink the body below its content, which ends in the field.
  function revealFocusedField() {
    if (inputRef.current?.isFocused()) {
      bodyRef.current.scrollToEnd();
    }
  }

  return (
    <>
      <SheetBody
        ref={bodyRef}
        onLayout={revealFocusedField}
        onContentSizeChange={revealFocusedField}
      >
        {isAlertOpen ? (
          <View>
            <AppText
              variant="bodyStrong"
              color="textSecondary"
              numberOfLines={3}
            >
              {getAlertTitle(alert)}
            </AppText>
            <AppText color="textSecondary">
              Resolved alerts can’t be reopened.
            </AppText>
          </View>
        ) : (
          <Banner
            tone="info"
            icon={Info}
            title={
              alert?.resolvedBy
                ? `Already handled by ${alert.resolvedBy}`
                : 'This alert is no longer open'
            }
            message="There’s nothing left to resolve, so you can cancel."
          />
        )}
        <TextField
          ref={inputRef}
          label="Note (optional)"
          placeholder="What fixed it?"
          counter={`${noteLength} / ${MAX_NOTE_LENGTH}`}
          error={
            excessLength > 0
              ? `This note is too long. Remove ${formatQuantity(excessLength, 'character')}.`
              : undefined
          }
          multiline
          value={note}
          onChangeText={changeNote}
        />
      </SheetBody>
      <ActionBar>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button
            label="Resolve"
            icon={CheckCheck}
            isDisabled={excessLength > 0 || !isAlertOpen}
            onPress={onResolve}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
