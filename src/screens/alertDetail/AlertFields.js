import { Card } from '../../components/Card';
import { formatDayAndTime } from '../../domain/timeFormat';
import { useTimeText } from '../../hooks/useTimeText';
import { KeyValueRow } from './KeyValueRow';

export function AlertFields({ alert }) {
  return (
    <Card>
      <KeyValueRow name="Service" value={alert.service} />
      {!alert.isPartial && <KeyValueRow name="Source" value={alert.source} />}
      {!alert.isPartial && <CreatedRow createdAt={alert.createdAt} />}
    </Card>
  );
}

function CreatedRow({ createdAt }) {
  return (
    <KeyValueRow
      name="Created"
      value={useTimeText(formatDayAndTime, createdAt)}
    />
  );
}
