import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { BottomSheet } from '../../components/sheet/BottomSheet';
import { SheetBody } from '../../components/sheet/SheetBody';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { AssistantAnswer } from './AssistantAnswer';
import { AssistantStatus } from './AssistantStatus';

/** Asks about `alertId` when it opens, and cancels the request when it closes. */
export function AskAiSheet({ alertId, isOpen, onClose }) {
  const { askAssistant, closeAssistant } = useApplication();
  const assistant = useApplicationState(state => state.assistant);
  const status = assistant?.status ?? 'waiting';

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    askAssistant(alertId);
    return closeAssistant;
  }, [isOpen, alertId, askAssistant, closeAssistant]);

  return (
    <BottomSheet
      isOpen={isOpen}
      title="Ask AI"
      icon={Sparkles}
      hasCloseButton
      onClose={onClose}
    >
      <SheetBody>
        {status === 'answered' ? (
          <AssistantAnswer text={assistant.text} />
        ) : (
          <AssistantStatus status={status} />
        )}
      </SheetBody>
      <ActionBar>
        <ButtonRow>
          <Button
            label={['waiting', 'failed'].includes(status) ? 'Cancel' : 'Done'}
            variant="secondary"
            onPress={() => onClose()}
          />
          {status === 'failed' && (
            <Button
              label="Retry"
              icon={RotateCw}
              onPress={() => askAssistant(alertId)}
            />
          )}
        </ButtonRow>
      </ActionBar>
    </BottomSheet>
  );
}
