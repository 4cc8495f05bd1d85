import { Component } from 'react';
import { CrashScreen } from '../screens/CrashScreen';

/** Sits inside the logbook's provider, so that a backup can still be made after a crash. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
