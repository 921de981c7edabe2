import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';

import { Button } from '@components/buttons/Button';
import { colors } from '@theme/colors';
import { spacing } from '@theme/metrics';

import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = { children: ReactNode; onError: (error: Error) => void };
type ErrorBoundaryState = { hasError: boolean };

/** Replaces a tree that threw during rendering. Restart mounts the tree again from scratch. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashView onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashView({ onRestart }: { onRestart: () => void }): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <EmptyState icon={Wrench} title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button icon={RotateCw} label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
});
