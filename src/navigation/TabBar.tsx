import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../components/controls/Touchable';
import {BottomBar} from '../components/layout/BottomBar';
import {AppText} from '../components/text/AppText';
import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';
import {ROUTES, type TabParamList} from './routes';

const TABS: {routeName: keyof TabParamList; label: string; icon: LucideIcon}[] = [
  {routeName: ROUTES.homeTab, label: 'Home', icon: House},
  {routeName: ROUTES.projectsTab, label: 'Projects', icon: Folder},
  {routeName: ROUTES.devicesTab, label: 'Devices', icon: Bluetooth},
];

export const TabBar: FC<BottomTabBarProps> = ({state, navigation}) => (
  <View style={styles.backdrop}>
    <BottomBar>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({routeName, label, icon: Icon}) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon color={color} />
              </View>
              <AppText variant="captionMedium" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  </View>
);

const styles = StyleSheet.create({
  // Visible behind the bar's rounded corners.
  backdrop: {backgroundColor: colors.background},
  tabs: {flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center'},
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.primaryTint},
});
