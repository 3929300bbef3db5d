import { ConnectionBanner } from '../../components/ConnectionBanner';
import { FailedActionBanner } from '../../components/FailedActionBanner';
import { useApplicationState } from '../../hooks/useApplication';

export function AlertNotices({ alert }) {
  const failedActions = useApplicationState(state => state.failedActions);

  return (
    <>
      <ConnectionBanner />
      <FailedActionBanner
        failedActions={failedActions.filter(
          ({ alertId }) => alertId === alert.id,
        )}
      />
    </>
  );
}
