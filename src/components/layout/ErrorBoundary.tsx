import {Component, type ReactNode} from 'react';
import {Button} from '../controls/Button';
import {ErrorScreen} from './ErrorScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error, and mounts them afresh on Restart. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Your projects are safe. After a restart, you can resume unsaved work from Home.">
        <Button label="Restart" onPress={() => this.setState({hasError: false})} />
      </ErrorScreen>
    );
  }
}
