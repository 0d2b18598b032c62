import { Component, type ReactElement, type ReactNode } from 'react';
import { useCommonTexts } from '../i18n';
import { useShellTexts } from '../i18n/texts/shell.texts';
import { reportCrash } from '../services/crash';
import { addressBar } from '../services/navigation';
import { Page } from '../shared/components/layout';
import { BlankState } from '../shared/components/ui';

interface CrashNoticeProps {
  onRetry: () => void;
}

function CrashNotice({ onRetry }: CrashNoticeProps): ReactElement {
  const t = useShellTexts();
  const common = useCommonTexts();
  return (
    <Page>
      <BlankState
        icon="alert-circle-outline"
        tone="red"
        title={t('crashTitle')}
        hint={t('crashHint')}
        action={{ label: common('retry'), onPress: onRetry }}
      />
    </Page>
  );
}

interface CrashBoundaryProps {
  children: ReactNode;
  /** For work that draws nothing of its own: report the fault, and carry on without it. */
  silent?: boolean;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Keeps one broken part from taking the rest of the app with it. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private retry = (): void => {
    // A browser never tries a failed script again without a reload.
    addressBar.reload();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return this.props.silent ? null : <CrashNotice onRetry={this.retry} />;
  }
}
