import { Component, type ReactNode } from 'react';
import { FatalErrorView } from './FatalErrorView';

/** Catches a render error. A restart mounts the screens anew and leaves requests in flight alone. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <FatalErrorView cause="crashed" onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
