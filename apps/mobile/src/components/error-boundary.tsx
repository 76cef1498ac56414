import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '@/components/ui';
import { postErrorReport } from '@/services/error-report';
import { crashReport } from '@/utils/error-reports';

interface Props {
  onBack?: () => void;
  onRetry?: () => void;
  children: ReactNode;
}

/** Stands in for a screen that crashed or whose code could not be fetched. Retry mounts it afresh. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: unknown) {
    postErrorReport(crashReport(error, Date.now())).catch(() => undefined);
  }

  private readonly retry = () => {
    this.props.onRetry?.();
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Failure onBack={this.props.onBack} onRetry={this.retry} />;
  }
}

function Failure({ onBack, onRetry }: { onBack?: () => void; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen onBack={onBack}>
      <Notice icon="alert-circle-outline" title={t('app.broken')} message={t('app.brokenHint')}>
        <Button compact label={t('common.retry')} onPress={onRetry} />
      </Notice>
    </Screen>
  );
}
