import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ObstacleScreen } from './ObstacleScreen';

interface State {
  hasCrashed: boolean;
}

/** Progress lives outside React, so drawing the app afresh loses nothing. */
export class CrashBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <ObstacleScreen cause="crash" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
