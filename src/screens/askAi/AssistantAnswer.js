import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function AssistantAnswer({ text }) {
  useAnnouncement('The answer is ready');

  return (
    <>
      <AppText selectable>{text}</AppText>
      <AppText variant="secondary" color="textMuted">
        Written by your server’s assistant. It can be wrong.
      </AppText>
    </>
  );
}
