import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { LanguageProvider } from './LanguageProvider';
import { ServicesProvider } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

export function AppProviders({ services, store, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoreProvider store={store}>
            <LanguageProvider>
              <ThemeProvider>
                <SessionProvider>
                  <ToastProvider>{children}</ToastProvider>
                </SessionProvider>
              </ThemeProvider>
            </LanguageProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
