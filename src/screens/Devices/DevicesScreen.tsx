import {useRoute} from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import {useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {AvailabilityNotice} from '../../components/devices/AvailabilityNotice';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SheetHost} from '../../components/sheets/SheetHost';
import {selectBluetoothAvailability, selectDevices} from '../../core/devices.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {DeviceActionsSheet} from './DeviceActionsSheet';
import {DevicesHeadline} from './DevicesHeadline';
import {HelpSheet} from './HelpSheet';
import {KnownDevicesCard} from './KnownDevicesCard';
import {NearbyDevicesCard} from './NearbyDevicesCard';
import {useDeviceSearch} from './useDeviceSearch';

type DevicesSheet = {kind: 'help'} | {kind: 'actions'; deviceId: string};

export const DevicesScreen: FC = () => {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useRoute().name === ROUTES.devicesTab;
  const devices = useAppSelector(selectDevices);
  const isBluetoothReady = useAppSelector(selectBluetoothAvailability) === 'ready';
  const restartSearch = useDeviceSearch(isBluetoothReady);
  const [sheet, setSheet] = useState<DevicesSheet | null>(null);
  const openHelp = () => setSheet({kind: 'help'});
  const closeSheet = () => setSheet(null);
  // The tab bar already covers the bottom inset.
  const paddingBottom = spacing.lg + (isTab ? 0 : insets.bottom);

  return (
    <Screen>
      <ScreenHeader title="Devices" onBackPress={isTab ? undefined : () => navigation.goBack()}>
        <IconButton
          icon={CircleQuestionMark}
          label="Supported tools"
          color={colors.textOnDark}
          onPress={openHelp}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
        <DevicesHeadline devices={devices} isBluetoothReady={isBluetoothReady} />
        <AvailabilityNotice />
        {devices.length > 0 && (
          <KnownDevicesCard
            devices={devices}
            isBluetoothReady={isBluetoothReady}
            onActionsPress={deviceId => setSheet({kind: 'actions', deviceId})}
          />
        )}
        {isBluetoothReady && <NearbyDevicesCard onSearchPress={restartSearch} />}
        <Button
          label={isBluetoothReady ? 'Can’t see your tool?' : 'Which tools work?'}
          variant="outline"
          icon={CircleQuestionMark}
          size="medium"
          onPress={openHelp}
          style={styles.helpButton}
        />
      </ScrollView>
      {sheet && (
        <SheetHost onClose={closeSheet}>
          {sheet.kind === 'help' ? (
            <HelpSheet />
          ) : (
            <DeviceActionsSheet
              deviceId={sheet.deviceId}
              onForget={restartSearch}
              onClose={closeSheet}
            />
          )}
        </SheetHost>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.md},
  helpButton: {alignSelf: 'center'},
});
