import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ResolveSheet } from '../../components/resolveSheet/ResolveSheet';
import { isActionAllowed } from '../../domain/pendingActions';
import { useApplication } from '../../hooks/useApplication';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { AskAiSheet } from '../askAi/AskAiSheet';

export function AlertActions({ alert }) {
  const { acknowledge } = useApplication();
  const { haptics } = useUiAdapters();
  const [openSheetName, setOpenSheetName] = useState(null);
  const isAcknowledgeAllowed = isActionAllowed(alert.status, 'ack');

  function acknowledgeAlert() {
    haptics.playAction();
    acknowledge(alert.id);
  }

  function closeSheet() {
    setOpenSheetName(null);
  }

  return (
    <ActionBar testID="alert-actions" hasSurface>
      {alert.isUnsent && (
        <Banner icon={Clock} title="Not sent yet" detail="May still escalate" />
      )}
      {isActionAllowed(alert.status, 'resolve') && (
        <ButtonRow>
          <Button
            label="Resolve"
            icon={CheckCheck}
            variant={isAcknowledgeAllowed ? 'secondary' : 'primary'}
            onPress={() => setOpenSheetName('resolve')}
          />
          {isAcknowledgeAllowed && (
            <Button
              label="Acknowledge"
              icon={Check}
              onPress={acknowledgeAlert}
            />
          )}
        </ButtonRow>
      )}
      {alert.status === 'resolved' && !alert.isUnsent && (
        <Button
          label="Ask AI"
          icon={Sparkles}
          onPress={() => setOpenSheetName('askAi')}
        />
      )}
      {openSheetName === 'resolve' && (
        <ResolveSheet alertId={alert.id} onClose={closeSheet} />
      )}
      <AskAiSheet
        alertId={alert.id}
        isOpen={openSheetName === 'askAi'}
        onClose={closeSheet}
      />
    </ActionBar>
  );
}
