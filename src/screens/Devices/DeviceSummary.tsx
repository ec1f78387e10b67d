import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/layout/IconTile';
import {AppText} from '../../components/text/AppText';
import type {DeviceIdentity} from '../../domain/device';
import {tones, type Tone} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {DEVICE_TYPE_STYLES} from './deviceTypeStyles';

export interface DeviceDetail {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

interface DeviceSummaryProps {
  device: DeviceIdentity;
  /** Shown after the device type. */
  details: readonly DeviceDetail[];
}

/** The icon, name and details of one row in a device list. */
export const DeviceSummary: FC<DeviceSummaryProps> = ({device, details}) => {
  const typeStyle = DEVICE_TYPE_STYLES[device.type];
  const allDetails = [{label: typeStyle.label}, ...details];
  return (
    <View style={styles.summary}>
      <IconTile icon={typeStyle.icon} tone={typeStyle.tone} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {device.name}
        </AppText>
        <View style={styles.details}>
          {allDetails.map(({label, icon: Icon, tone = 'neutral'}: DeviceDetail, index) => (
            <View key={label} style={styles.detail}>
              {Icon && <Icon size={16} color={tones[tone].foreground} />}
              <AppText
                variant={tone === 'neutral' ? 'caption' : 'captionMedium'}
                color={tones[tone].foreground}>
                {label}
              </AppText>
              {index < details.length && <View style={styles.separator} />}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {flex: 1},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  detail: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  separator: {width: 2, height: 2, borderRadius: 1, backgroundColor: tones.neutral.foreground},
});
