import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {useAppSelector} from '../hooks/useAppStore';
import {useCrashReporting} from '../hooks/useCrashReporting';
import {useDeviceSubscription} from '../hooks/useDeviceSubscription';
import {DevicesScreen} from '../screens/Devices/DevicesScreen';
import {ExportScreen} from '../screens/Export/ExportScreen';
import {LightControlScreen} from '../screens/LightControl/LightControlScreen';
import {MarkupEditorScreen} from '../screens/MarkupEditor/MarkupEditorScreen';
import {MeasurementEditorScreen} from '../screens/MeasurementEditor/MeasurementEditorScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {ProjectDetailScreen} from '../screens/ProjectDetail/ProjectDetailScreen';
import {ProjectReportScreen} from '../screens/ProjectReport/ProjectReportScreen';
import {RoomPlanEditorScreen} from '../screens/RoomPlanEditor/RoomPlanEditorScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {ROUTES, type RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const RootNavigator: FC = () => {
  const isOnboardingComplete = useAppSelector(state => state.settings.onboardingComplete);
  useCrashReporting();
  useDeviceSubscription();

  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
            <Stack.Screen name={ROUTES.projectDetail} component={ProjectDetailScreen} />
            <Stack.Screen name={ROUTES.measurementEditor} component={MeasurementEditorScreen} />
            <Stack.Screen name={ROUTES.devices} component={DevicesScreen} />
            <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
            {/* iOS swipe-back can span the whole screen, which conflicts with a canvas or a slider. */}
            <Stack.Group screenOptions={{gestureEnabled: false}}>
              <Stack.Screen name={ROUTES.markupEditor} component={MarkupEditorScreen} />
              <Stack.Screen name={ROUTES.roomPlanEditor} component={RoomPlanEditorScreen} />
              <Stack.Screen name={ROUTES.lightControl} component={LightControlScreen} />
            </Stack.Group>
            {/* These look like sheets but are screens, because sharing from a closing Modal fails on iOS. */}
            <Stack.Group screenOptions={{presentation: 'transparentModal', animation: 'fade'}}>
              <Stack.Screen name={ROUTES.export} component={ExportScreen} />
              <Stack.Screen name={ROUTES.projectReport} component={ProjectReportScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name={ROUTES.onboarding} component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
