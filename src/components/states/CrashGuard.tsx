import { Component, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { EmptyState } from './EmptyState';

/** Fills the screen when the app cannot go on. */
export function Breakdown({ title, message, onRetry }: { title: string; message: string; onRetry(): void }) {
  return (
    <View style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon="warning-outline"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

export class CrashGuard extends Component<{ children: ReactNode; onCrash(error: Error): void }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <Breakdown
        title="Something went wrong"
        message="Everything that you saved is safe on this device."
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.ground },
});
