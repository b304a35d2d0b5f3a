import { Component, type ComponentProps, type ReactNode } from 'react';
import { forgetAddress } from '../../platform/address';
import { describeError, logError } from '../../platform/log';
import { Button, EmptyState, More, Screen, Text } from '../../ui';
import { ShareLogButton } from './ShareLogButton';

type Actions = Pick<ComponentProps<typeof Screen>, 'actions'>;

function ErrorScreen({ details, onBack, actions }: Actions & { details: string; onBack: () => void }) {
  return (
    <Screen title="Sail Loft" actions={actions} footer={<Button label="Back to the loft" onPress={onBack} />}>
      <EmptyState
        icon="warning"
        title="This screen couldn't be shown"
        message="The app has a fault. Everything that you saved is safe. The error log helps to get it mended, and holds none of your records."
      >
        <ShareLogButton />
      </EmptyState>
      <More label="Details">
        <Text variant="detail">{details}</Text>
      </More>
    </Screen>
  );
}

/** Stands in for the screens when one of them throws while it is drawn. The records stay open. */
export class ErrorBoundary extends Component<Actions & { children: ReactNode }, { details: string | null }> {
  override state: { details: string | null } = { details: null };

  static getDerivedStateFromError = (error: unknown) => ({ details: describeError(error) });

  override componentDidCatch(error: unknown): void {
    logError('Drawing a screen', error);
  }

  /** Without forgetting the address, the navigator would open the same screen again. */
  private readonly goBack = () => {
    forgetAddress();
    this.setState({ details: null });
  };

  override render() {
    const { details } = this.state;
    return details === null ? (
      this.props.children
    ) : (
      <ErrorScreen details={details} onBack={this.goBack} actions={this.props.actions} />
    );
  }
}
