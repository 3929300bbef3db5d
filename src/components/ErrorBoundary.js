import { Component } from 'react';

/** Reports a render error to `onError` and shows `Fallback`, which can mount `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;

    return this.state.hasError ? (
      <Fallback onRestart={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
