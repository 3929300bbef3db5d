import { createAlertStore } from '../../dev/server/alertStore.mjs';
import { RequestError } from '../../src/domain/requestError';
import { OTHER_USER_NAME } from './fixtures';
import { createInMemoryRoutes } from './inMemoryRoutes';

/**
 * A server behind fake clients, so that tests control each reply and need no
 * real timer. A route is a method and a path, such as 'GET /alerts/a-1'; a
 * `matcher` is a route or a RegExp.
 */
export function createInMemoryServer(network) {
  const sockets = new Set();
  const alertStore = createAlertStore({
    onChange: (eventName, { id, updatedAt }) =>
      emitAlertEvent({ alertId: id, updatedAt }),
  });
  const { routeRequest, ...deviceControls } = createInMemoryRoutes(alertStore);
  const requests = [];
  let interceptors = [];
  let isSocketAvailable = true;

  function emitAlertEvent(event) {
    if (isSocketAvailable) {
      sockets.forEach(socket => socket.onAlertEvent(event));
    }
  }

  function reportSocketStatus(socket) {
    if (sockets.has(socket)) {
      (isSocketAvailable ? socket.onConnect : socket.onDisconnect)();
    }
  }

  async function sendRequest({ method, path, ...fields }) {
    const route = `${method} ${path.replace('/api/v1', '')}`;
    const request = { ...fields, route };
    if (!(await network.getIsOnline())) {
      throw new RequestError('unreachable');
    }
    requests.push(request);
    const interceptor = interceptors.findLast(({ matcher }) =>
      typeof matcher === 'string' ? matcher === route : matcher.test(route),
    );
    const getResponse = () => routeRequest(request);
    return interceptor
      ? interceptor.handleRequest(getResponse, request)
      : getResponse();
  }

  /** Returns a function that removes the interceptor. */
  function interceptRequests(matcher, handleRequest) {
    const interceptor = { matcher, handleRequest };
    interceptors.push(interceptor);
    return () => {
      interceptors = interceptors.filter(other => other !== interceptor);
    };
  }

  return {
    ...deviceControls,
    alertStore,
    requests,
    emitAlertEvent,
    interceptRequests,
    serverClient: { sendRequest },
    socketClient: {
      connect(socket) {
        sockets.add(socket);
        Promise.resolve(socket).then(reportSocketStatus);
        return () => sockets.delete(socket);
      },
    },

    getRoutes: () => requests.map(({ route }) => route),
    clearRequests: () => requests.splice(0),
    getSocketCount: () => sockets.size,

    setSocketAvailable(isAvailable) {
      isSocketAvailable = isAvailable;
      sockets.forEach(reportSocketStatus);
    },

    /** `response` is `{ status, body?, isHtml?, isRedirected? }`. */
    stubResponse: (matcher, response) =>
      interceptRequests(matcher, () => response),

    failRequests: (matcher, errorCode = 'unreachable') =>
      interceptRequests(matcher, () => {
        throw new RequestError(errorCode);
      }),

    /** Handles the next request at once. The returned function sends its reply. */
    deferNextReply(matcher) {
      let releaseReply;
      const release = new Promise(resolve => {
        releaseReply = resolve;
      });
      const removeInterceptor = interceptRequests(matcher, getResponse => {
        removeInterceptor();
        const response = getResponse();
        return release.then(() => response);
      });
      return releaseReply;
    },

    /** Another user's action. `shouldNotify: false` emits no socket event. */
    applyRemoteAction: (alertId, action, options) =>
      alertStore.applyAction({
        alertId,
        action,
        actor: OTHER_USER_NAME,
        ...options,
      }).body.alert,
  };
}
