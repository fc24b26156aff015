import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/shared/navigation/PageHeader';
import { useHelp } from '@/shared/navigation/useHelp';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

interface FailureProps {
  onRetry: () => void;
}

function Failure({ onRetry }: FailureProps) {
  const { t } = useTranslation();
  const help = useHelp('what-is-stored-where');
  return (
    <ScreenFrame header={<PageHeader title={t('appName')} />}>
      <StateView
        kind="error"
        message={t('screenFailed')}
        action={{ label: t('retry'), onPress: onRetry }}
        secondAction={help}
        testID="shell-failure"
      />
    </ScreenFrame>
  );
}

interface FailureBoundaryProps {
  children: ReactNode;
}

/** A screen that fails costs only itself. */
export class FailureBoundary extends Component<FailureBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Failure onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
