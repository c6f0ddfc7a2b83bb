import { Component } from 'react';
import { ErrorState } from './States';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        message="This screen ran into a problem. Your saved changes are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
