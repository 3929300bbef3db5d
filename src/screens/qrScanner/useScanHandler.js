import { useEffect, useRef, useState } from 'react';
import { parsePairingCode } from '../../domain/pairingInput';
import { useStartPairing } from '../../hooks/useStartPairing';
import { useUiAdapters } from '../../hooks/useUiAdapters';

const ERROR_TIMEOUT_MS = 5000;

/**
 * Pairs with a valid code. The camera reports a code on every frame, so
 * `scanError` lasts until ERROR_TIMEOUT_MS after an invalid one leaves the view.
 */
export function useScanHandler() {
  const { haptics } = useUiAdapters();
  const startPairing = useStartPairing();
  const [scanError, setScanError] = useState(null);
  const errorTimeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(errorTimeoutRef.current), []);

  function handleScan(text) {
    const { values, error = null } = parsePairingCode(text);
    clearTimeout(errorTimeoutRef.current);
    setScanError(error);
    if (error) {
      errorTimeoutRef.current = setTimeout(
        () => setScanError(null),
        ERROR_TIMEOUT_MS,
      );
    } else {
      haptics.playAction();
      startPairing(values);
    }
  }

  return { scanError, handleScan };
}
