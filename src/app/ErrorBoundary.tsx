import {Button} from '@/shared/ui/Button';
import {CenteredScreen} from '@/shared/ui/CenteredScreen';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface ErrorBoundaryState {
  hasError: boolean;
}

function CrashScreen({onRetry}: {onRetry(): void}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <CenteredScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}>
      <Button title={t('common.retry')} onPress={onRetry} />
    </CenteredScreen>
  );
}

/** An uncaught rendering error would end the process, and with it a running trip. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
