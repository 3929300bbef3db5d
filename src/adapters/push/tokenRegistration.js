import { createAsyncEmitter } from '../createAsyncEmitter';

const REGISTRATION_TIMEOUT_MS = 10000;

/**
 * Both transports deliver a token as an event, whether or not the app asked
 * for it. This pairs each event with the pending requests, if there are any.
 */
export function createTokenRegistration() {
  const tokenChanges = createAsyncEmitter();
  const pendingRequests = [];

  function takePendingRequests() {
    pendingRequests.forEach(({ timeoutId }) => clearTimeout(timeoutId));
    return pendingRequests.splice(0);
  }

  function handleFailure(cause) {
    const code =
      cause?.code === 'noDistributor' ? 'noDistributor' : 'registrationFailed';
    const error = new Error(`Push registration failed: ${code}`, { cause });
    error.code = code;
    takePendingRequests().forEach(({ reject }) => reject(error));
  }

  return {
    requestToken(register) {
      return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(handleFailure, REGISTRATION_TIMEOUT_MS);
        pendingRequests.push({ resolve, reject, timeoutId });
        register().catch(handleFailure);
      });
    },

    async handleToken(token) {
      if (pendingRequests.length > 0) {
        takePendingRequests().forEach(({ resolve }) => resolve(token));
      } else {
        await tokenChanges.emit(token);
      }
    },

    handleFailure,
    handleUnregistration: () => tokenChanges.emit(null),
    onTokenChange: tokenChanges.subscribe,
  };
}
