import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {DefaultUnitsControl} from '../../components/controls/DefaultUnitsControl';
import {AppText} from '../../components/text/AppText';
import {spacing} from '../../theme/metrics';

export const UnitSystemField: FC = () => (
  <View style={styles.field}>
    <AppText variant="bodyStrong">Which units do you work in?</AppText>
    <DefaultUnitsControl />
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
