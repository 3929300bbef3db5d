import { useRef } from 'react';
import {
  useApplication,
  useApplicationState,
} from '../../hooks/useApplication';
import { useUiAdapters } from '../../hooks/useUiAdapters';
import { BottomSheet } from '../sheet/BottomSheet';
import { ResolveForm } from './ResolveForm';

/** Open while mounted. However it is dismissed, the note is kept as a draft. */
export function ResolveSheet({ alertId, onClose }) {
  const { resolve, saveNoteDraft } = useApplication();
  const { haptics } = useUiAdapters();
  const draft = useApplicationState(
    state => state.noteDrafts.get(alertId) ?? '',
  );
  const noteRef = useRef(draft);

  function storeNote(note) {
    noteRef.current = note;
  }

  function resolveAlert() {
    haptics.playAction();
    resolve(alertId, noteRef.current);
    onClose();
  }

  function dismissSheet() {
    saveNoteDraft(alertId, noteRef.current);
    onClose();
  }

  return (
    <BottomSheet isOpen title="Resolve this alert?" onClose={dismissSheet}>
      <ResolveForm
        alertId={alertId}
        initialNote={draft}
        onNoteChange={storeNote}
        onResolve={resolveAlert}
        onCancel={dismissSheet}
      />
    </BottomSheet>
  );
}
