import type {FC} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ErrorBoundary} from './src/components/layout/ErrorBoundary';
import {ToastHost} from './src/components/layout/ToastHost';
import {ServicesContext} from './src/hooks/useServices';
import {RootNavigator} from './src/navigation/RootNavigator';
import {StoreProvider} from './src/screens/Startup/StoreProvider';
import type {AppServices} from './src/services/AppServices';
import {colors} from './src/theme/colors';

interface AppProps {
  services: AppServices;
}

/** The entry point must render this inside a provider of safe-area insets. */
export const App: FC<AppProps> = ({services}) => {
  const handleRenderError = (error: unknown) => {
    services.crashReporter.capture(error);
    // An error in the first render would otherwise stay behind the splash screen.
    void services.splash.hide();
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <ErrorBoundary onError={handleRenderError}>
          <StoreProvider>
            <RootNavigator />
          </StoreProvider>
        </ErrorBoundary>
      </ServicesContext>
      <ToastHost />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.header},
});
