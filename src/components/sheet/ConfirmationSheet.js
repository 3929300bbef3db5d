import { ActionBar } from '../ActionBar';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { BottomSheet } from './BottomSheet';
import { SheetBody } from './SheetBody';

/** `confirmButton` holds a Button's props. `children` go below the message. */
export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmButton,
  onClose,
  children,
}) {
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <SheetBody>
        <AppText color="textSecondary">{message}</AppText>
        {children}
      </SheetBody>
      <ActionBar>
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() => onClose()}
          />
          <Button {...confirmButton} />
        </ButtonRow>
      </ActionBar>
    </BottomSheet>
  );
}
