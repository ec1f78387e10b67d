import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {NoAddOnsState} from '../../components/addOns/NoAddOnsState';
import {Card} from '../../components/layout/Card';
import {selectEnabledAddOns} from '../../core/settings.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useLightSummary} from '../../hooks/useLightSummary';
import {useOpenAddOn} from '../../hooks/useOpenAddOn';
import {spacing} from '../../theme/metrics';
import {AddOnTile} from './AddOnTile';

interface AddOnGridProps {
  onSettingsPress: () => void;
}

export const AddOnGrid: FC<AddOnGridProps> = ({onSettingsPress}) => {
  const addOns = useAppSelector(selectEnabledAddOns);
  const lightSummary = useLightSummary();
  const openAddOn = useOpenAddOn();

  if (addOns.length === 0) {
    return (
      <Card>
        <NoAddOnsState onSettingsPress={onSettingsPress} />
      </Card>
    );
  }
  return (
    <View style={styles.grid}>
      {addOns.map((addOn, index) => (
        <AddOnTile
          key={addOn.id}
          addOn={addOn}
          status={addOn.id === 'light' ? lightSummary : null}
          isWide={addOns.length % 2 === 1 && index === addOns.length - 1}
          onPress={() => openAddOn(addOn)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
