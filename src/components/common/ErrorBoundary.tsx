import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a screen that can mount it again. React logs the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

// Needs no provider, because a provider can be what failed.
function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={i18n.t('crashTitle')}
        text={i18n.t('crashText')}
        action={{ label: i18n.t('tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingTop: spacing.xxxl },
}));
