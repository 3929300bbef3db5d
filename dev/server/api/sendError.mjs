export function sendError(response, status, errorCode) {
  response.status(status).json({ error: errorCode });
}
