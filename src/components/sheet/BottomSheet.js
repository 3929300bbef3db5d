import { useContext, useId, useLayoutEffect } from 'react';
import { SetSheetContext } from './sheetContexts';

/**
 * Shows `children`, usually a SheetBody and an ActionBar, in the app's one
 * sheet. They render in SheetHost, outside the navigators, so they cannot use
 * navigation hooks, and a text input's state belongs inside them.
 */
export function BottomSheet({
  isOpen,
  title,
  icon,
  hasCloseButton,
  onClose,
  children,
}) {
  const id = useId();
  const setSheet = useContext(SetSheetContext);

  useLayoutEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setSheet({ id, props: { title, icon, hasCloseButton, onClose, children } });
    return () => setSheet(sheet => (sheet?.id === id ? null : sheet));
  }, [id, setSheet, isOpen, title, icon, hasCloseButton, onClose, children]);

  return null;
}
