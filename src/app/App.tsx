import { Provider } from 'jotai';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../core/i18n/i18n';
import type { AppRuntime } from '../core/runtime';
import { UnexpectedErrorScreen } from '../features/launch/screens/FailureScreens';
import { AppContent } from './AppContent';
import { AppThemeProvider } from './AppThemeProvider';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <Provider store={runtime.store}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <AppThemeProvider>
            <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
              <AppContent />
            </ErrorBoundary>
          </AppThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </Provider>
  );
}
