import { Component, type ReactNode } from "react";

import { FailureScreen } from ".";

type ErrorBoundaryState = { hasError: boolean };

/** Sits below the stores, so that unsaved edits survive a rendering error and the restart after it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen kind="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
