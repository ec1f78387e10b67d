import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AddOnSwitches} from '../../components/addOns/AddOnSwitches';
import {Card} from '../../components/layout/Card';
import {IconTile} from '../../components/layout/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SheetHost} from '../../components/sheets/SheetHost';
import {updateSettings} from '../../core/settings.slice';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {RootScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme/metrics';
import {BusinessCard} from './BusinessCard';
import {BusinessDetailsSheet} from './BusinessDetailsSheet';
import {PrivacyCard} from './PrivacyCard';
import {SettingsCard} from './SettingsCard';
import {UnitsCard} from './UnitsCard';

export const SettingsScreen: FC<RootScreenProps<'Settings'>> = ({navigation}) => {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [isEditingBusiness, setIsEditingBusiness] = useState(false);
  const closeSheet = () => setIsEditingBusiness(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" onBackPress={() => navigation.goBack()} />
      <ScrollView
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.md}]}>
        <SettingsCard
          title="Add-ons"
          description="Switch one off and its saved items stay in your projects, read-only.">
          <AddOnSwitches />
        </SettingsCard>
        <UnitsCard />
        <BusinessCard onEditPress={() => setIsEditingBusiness(true)} />
        <PrivacyCard />
        <Card style={styles.replayCard}>
          <ListRow
            title="Replay onboarding"
            subtitle="Keeps your projects and settings"
            leading={<IconTile icon={RotateCcw} />}
            onPress={() => dispatch(updateSettings({onboardingComplete: false}))}
          />
        </Card>
      </ScrollView>
      {isEditingBusiness && (
        <SheetHost onClose={closeSheet}>
          <BusinessDetailsSheet onSaved={closeSheet} />
        </SheetHost>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.md, paddingTop: spacing.lg},
  replayCard: {paddingVertical: spacing.sm},
});
