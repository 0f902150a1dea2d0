import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import EmptyState from './EmptyState';

function CrashScreen({ onRetry }) {
  const { tw } = useTheme();
  const { t } = useTranslation();

  return (
    <ScrollView style={tw`bg-background`} contentContainerStyle={tw`grow`}>
      <EmptyState
        icon={CircleAlert}
        tone="neutral"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('retry')}
        onAction={onRetry}
      />
    </ScrollView>
  );
}

/** Catches a render error. A retry remounts the children; the store is unaffected. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
