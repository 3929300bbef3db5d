export const LOOPBACK_ORIGIN_PATTERN =
  /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// CORS only hides replies. A web page on another origin could still post a
// form to the loopback listener, or read it after DNS rebinding.
export function requireLoopbackOrigin(request, response, next) {
  const hostOrigin = `http://${request.host}`;
  const origins = [hostOrigin, request.get('Origin') ?? hostOrigin];
  if (origins.every(origin => LOOPBACK_ORIGIN_PATTERN.test(origin))) {
    next();
  } else {
    response.status(403).json({ error: 'forbidden' });
  }
}
