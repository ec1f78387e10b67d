import {useIsFocused} from '@react-navigation/native';
import {useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {summarizeDevice} from '../../components/devices/connectionSummary';
import {StatusChip} from '../../components/devices/StatusChip';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {selectLights} from '../../core/devices.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useKnownDeviceScan} from '../../hooks/useKnownDeviceScan';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/metrics';
import {ConnectedLight} from './ConnectedLight';
import {DisconnectedLight} from './DisconnectedLight';
import {LightPicker} from './LightPicker';
import {NoLightCard} from './NoLightCard';

export const LightControlScreen: FC<RootScreenProps<typeof ROUTES.lightControl>> = ({
  navigation,
  route,
}) => {
  const insets = useSafeAreaInsets();
  const lights = useAppSelector(selectLights);
  const connectedLight = lights.find(({state}) => state === 'connected');
  // Fixed at mount, so that a link loss does not hand the controls to another light.
  const [initialLightId] = useState(connectedLight?.id);
  const selectedId = route.params?.deviceId ?? initialLightId;
  const light = lights.find(({id}) => id === selectedId) ?? connectedLight ?? lights.at(0);
  useKnownDeviceScan(useIsFocused());

  return (
    <Screen gradientHeight={640}>
      <ScreenHeader title={light?.name ?? 'Light'} onBackPress={() => navigation.goBack()}>
        {light && <StatusChip summary={summarizeDevice(light)} backdrop="dark" />}
      </ScreenHeader>
      {light && lights.length > 1 && (
        <LightPicker
          lights={lights}
          selectedId={light.id}
          onSelect={deviceId => navigation.setParams({deviceId})}
        />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.md}]}>
        {!light && <NoLightCard />}
        {light?.state === 'connected' && <ConnectedLight key={light.id} light={light} />}
        {light && light.state !== 'connected' && <DisconnectedLight light={light} />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.md},
});
