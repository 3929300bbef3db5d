import CircleExclamationPoint from 'lucide-react-native/icons/circle-exclamation-point';
import { describeFailedAction } from '../domain/actionMessages';
import { formatQuantity } from '../domain/numberFormat';
import { Banner } from './Banner';

/** Describes the latest of `failedActions` and counts the others. */
export function FailedActionBanner({ failedActions, onDismiss, style }) {
  if (failedActions.length === 0) {
    return null;
  }
  const { title, body } = describeFailedAction(failedActions.at(-1));
  const otherCount = failedActions.length - 1;

  return (
    <Banner
      tone="danger"
      icon={CircleExclamationPoint}
      title={title}
      detail={
        otherCount > 0
          ? `${formatQuantity(otherCount, 'other action')} also failed`
          : null
      }
      message={body}
      onDismiss={onDismiss}
      style={style}
    />
  );
}
