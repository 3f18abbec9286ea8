import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { CenteredScreen } from './CenteredScreen';
import { EmptyState } from './EmptyState';

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button isLarge icon={RotateCcw} label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </CenteredScreen>
  );
}

/** Replaces a tree that failed to render. A restart mounts it anew, from the stored data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
