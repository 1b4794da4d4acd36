import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Warning } from '../constants/icons';
import { Button } from './Button';
import { Screen } from './Screen';
import { Empty } from './States';

const ErrorScreen = ({ onRetry, onHome }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <Empty icon={Warning} title={t('crash.title')} text={t('crash.text')}>
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button kind="outline" label={t('common.home')} onPress={onHome} />
      </Empty>
    </Screen>
  );
};

/** Keeps a crash inside its screen. Only a class can catch one. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ErrorScreen
        onRetry={() => this.setState({ crashed: false })}
        onHome={() => this.props.navigation.reset({ routes: [{ name: 'Home' }] })}
      />
    );
  }
}
