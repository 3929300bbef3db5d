const NO_ASSISTANT_STATUSES = [404, 501];

export function createAssistant({ scope, api }) {
  const answersByAlertId = new Map();
  let abortController = null;

  function closeAssistant() {
    abortController?.abort();
    scope.setState({ assistant: null });
  }

  async function fetchAnswer(alertId, signal) {
    try {
      const text = await api.askAssistant(alertId, signal);
      const answer = { status: 'answered', text, fetchedAt: Date.now() };
      answersByAlertId.set(alertId, answer);
      return answer;
    } catch (error) {
      const isMissing = NO_ASSISTANT_STATUSES.includes(error.status);
      return { status: isMissing ? 'notEnabled' : 'failed', text: '' };
    }
  }

  async function askAssistant(alertId) {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    scope.setState({ assistant: { alertId, status: 'waiting', text: '' } });
    const answer =
      answersByAlertId.get(alertId) ?? (await fetchAnswer(alertId, signal));
    if (!signal.aborted) {
      scope.setState({ assistant: { alertId, ...answer } });
    }
  }

  return { askAssistant, closeAssistant };
}
