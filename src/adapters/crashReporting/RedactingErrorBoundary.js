import { Component } from 'react';
import { redactError } from './redactError';

/**
 * Rethrows a render error in redacted form. An error that no boundary handles
 * bypasses the global handler and becomes a native crash with the same message.
 */
export class RedactingErrorBoundary extends Component {
  state = { redactedError: null };

  static getDerivedStateFromError(error) {
    return { redactedError: redactError(error) };
  }

  render() {
    if (this.state.redactedError) {
      throw this.state.redactedError;
    }
    return this.props.children;
  }
}
