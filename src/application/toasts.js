const MAX_TOAST_COUNT = 3;

let lastToastId = 0;

/** A new toast replaces routine ones, and queues behind warnings and errors. */
export function showToast({ getState, setState }, toast) {
  const urgentToasts = getState().toasts.filter(
    ({ tone }) => tone === 'warning' || tone === 'error',
  );
  lastToastId += 1;
  const toasts = [...urgentToasts, { ...toast, id: lastToastId }];
  setState({ toasts: toasts.slice(-MAX_TOAST_COUNT) });
}

export function dismissToast({ getState, setState }, toastId) {
  setState({ toasts: getState().toasts.filter(({ id }) => id !== toastId) });
}
