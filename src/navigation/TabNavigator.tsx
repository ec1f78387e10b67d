import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {DevicesScreen} from '../screens/Devices/DevicesScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {ProjectsScreen} from '../screens/Projects/ProjectsScreen';
import {ROUTES, type TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator: FC = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name={ROUTES.homeTab} component={HomeScreen} />
    <Tab.Screen name={ROUTES.projectsTab} component={ProjectsScreen} />
    <Tab.Screen name={ROUTES.devicesTab} component={DevicesScreen} />
  </Tab.Navigator>
);
