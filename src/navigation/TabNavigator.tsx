import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {DevicesScreen} from '../screens/Devices/DevicesScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {ProjectsScreen} from '../screens/Projects/ProjectsScreen';
import {ROUTES, type TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export const TabNavigator: FC = () => (
  <Tab.Navigator screenOptions={{headerShown: false}}>
    <Tab.Screen name={ROUTES.homeTab} component={HomeScreen} options={{title: 'Home'}} />
    <Tab.Screen
      name={ROUTES.projectsTab}
      component={ProjectsScreen}
      options={{title: 'Projects'}}
    />
    <Tab.Screen name={ROUTES.devicesTab} component={DevicesScreen} options={{title: 'Devices'}} />
  </Tab.Navigator>
);
