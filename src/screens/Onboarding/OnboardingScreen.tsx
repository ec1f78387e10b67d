import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {updateSettings} from '../../core/settings.slice';
import {useAppDispatch} from '../../hooks/useAppStore';
import {OnboardingPanel} from './OnboardingPanel';
import {PANELS} from './panels';

type PanelParamList = Record<string, undefined>;

const Stack = createNativeStackNavigator<PanelParamList>();

/** Each panel is a route, so that Android back and iOS swipe-back return to the previous one. */
export const OnboardingScreen: FC = () => {
  const dispatch = useAppDispatch();

  return (
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'slide_from_right'}}>
      {PANELS.map(({routeName}, panelIndex) => (
        <Stack.Screen key={routeName} name={routeName}>
          {({navigation}: NativeStackScreenProps<PanelParamList>) => (
            <OnboardingPanel
              panelIndex={panelIndex}
              onBackPress={() => navigation.goBack()}
              onNextPress={() => navigation.navigate(PANELS[panelIndex + 1].routeName)}
              onDonePress={() => dispatch(updateSettings({onboardingComplete: true}))}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
};
