import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { disconnectDevice } from '../../stores/actions/connection/disconnectDevice';
import { FatalErrorView } from './FatalErrorView';

function CrashView({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function returnToDevices() {
    disconnectDevice(runtime);
    onReset();
  }

  return (
    <FatalErrorView
      title={t('errors.crash.title')}
      message={t('errors.crash.message')}
      actionLabel={t('errors.crash.action')}
      onAction={returnToDevices}
    />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onReset={() => this.setState({ hasError: false })} />;
  }
}
