import Settings from 'lucide-react-native/icons/settings';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {DevicesChip} from '../../components/devices/DevicesChip';
import {Logo} from '../../components/layout/Logo';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

interface HomeHeaderProps {
  onSettingsPress: () => void;
}

export const HomeHeader: FC<HomeHeaderProps> = ({onSettingsPress}) => {
  const {isNarrow} = useScreenSizeClass();
  return (
    <ScreenHeader title="Chalkline" leading={isNarrow ? undefined : <Logo size={32} />}>
      <View style={styles.actions}>
        <DevicesChip backdrop="dark" />
        <IconButton
          icon={Settings}
          label="Settings"
          color={colors.textOnDark}
          onPress={onSettingsPress}
        />
      </View>
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  // maxWidth truncates a long device name before it can truncate the title.
  actions: {flexDirection: 'row', gap: spacing.xs, maxWidth: 194, marginRight: -spacing.sm},
});
