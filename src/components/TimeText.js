import { useTimeText } from '../hooks/useTimeText';
import { AppText } from './AppText';

/** A time that keeps itself current without rendering its parent. */
export function TimeText({ time, format, spokenFormat, ...textProps }) {
  const text = useTimeText(format, time);
  const spokenText = useTimeText(spokenFormat, spokenFormat ? time : null);

  if (!text) {
    return null;
  }
  return (
    <AppText
      variant="secondary"
      color="textMuted"
      isTabular
      aria-label={spokenText}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
