import { Component } from 'react';

/** Replaces `children` with `FallbackComponent` after a rendering error, until it calls `onReset`. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { FallbackComponent, children } = this.props;
    if (!this.state.hasError) return children;
    return <FallbackComponent onReset={() => this.setState({ hasError: false })} />;
  }
}
