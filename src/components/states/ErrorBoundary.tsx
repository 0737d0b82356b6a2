import {t} from 'i18next';
import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Its button remounts the children, which restarts navigation at Home. React logs the error. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="flex-1 bg-background px-5">
        <EmptyState
          icon="warning"
          title={t('crash.title')}
          message={t('crash.message')}>
          <Button
            label={t('crash.action')}
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </View>
    );
  }
}
