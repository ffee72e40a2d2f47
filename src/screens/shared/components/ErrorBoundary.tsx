import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface Props {
  /** What to show instead of children that threw. `retry` renders them afresh. */
  fallback: (retry: () => void) => ReactNode;
}

export class ErrorBoundary extends Component<PropsWithChildren<Props>, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed
      ? this.props.fallback(() => this.setState({ hasFailed: false }))
      : this.props.children;
  }
}
