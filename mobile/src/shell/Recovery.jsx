import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Placeholder } from '@/shared/components';
import { copy } from '@/shared/copy';
import { colors, space } from '@/shared/theme';

export function StopScreen({ title, detail, onRetry, children }) {
  return (
    <View style={styles.screen}>
      <Placeholder icon="CircleAlert" title={title} detail={detail}>
        {onRetry && <ActionButton label={copy.retry} onPress={onRetry} />}
        {children}
      </Placeholder>
    </View>
  );
}

/** Catches a render error. Data lives outside React, so drawing the screen again is a full recovery. */
export class RecoveryBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <StopScreen
        title="Something went wrong"
        detail="This screen could not be drawn. Your habits and check-offs are safe."
        onRetry={() => this.setState({ failed: false })}
      />
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
});
