import { Component } from 'react';
import { Button } from './Button';
import { ErrorState } from './States';

/** A failed screen loses its header, so `onBack` replaces the header's back button. */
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
      >
        {this.props.onBack && (
          <Button label="Go back" variant="plain" onPress={this.props.onBack} />
        )}
      </ErrorState>
    );
  }
}
