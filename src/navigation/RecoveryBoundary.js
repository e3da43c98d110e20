import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { StateView } from '../components';
import { RuntimeContext } from '../runtime/RuntimeContext';

/** Shows a way back after a render error. The queue lives outside React, so it is not affected. */
export class RecoveryBoundary extends Component {
  static contextType = RuntimeContext;

  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  // Cached data may be what could not be drawn, so it is loaded again. Offline, it is all there is.
  handleRestart = () => {
    const { queryClient, store } = this.context;
    if (store.getState().network.isOnline) queryClient.clear();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <StateView
        icon="build"
        title="This screen stopped working"
        text="Your scans and waiting changes are safe on this phone."
        action={{ label: 'Back to Home', onPress: this.handleRestart }}
      />
    );
  }
}
