import { Component } from 'react';

import Button from './button';
import EmptyState from './emptyState';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="bandage"
        title="Something went wrong"
        message="Your plans and messages are safe."
      >
        <Button label="Start again" onPress={this.restart} />
      </EmptyState>
    );
  }
}
