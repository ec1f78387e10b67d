import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconTile} from '../../components/layout/IconTile';
import {AppText} from '../../components/text/AppText';
import {selectSettings} from '../../core/settings.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {SettingsCard} from './SettingsCard';

interface BusinessCardProps {
  onEditPress: () => void;
}

export const BusinessCard: FC<BusinessCardProps> = ({onEditPress}) => {
  const {businessName, businessContact} = useAppSelector(selectSettings);
  const hasDetails = businessName !== '' || businessContact !== '';

  return (
    <SettingsCard
      title="Your business"
      description="A name and contact line at the top of every page you share.">
      {hasDetails && (
        <View style={styles.details}>
          <IconTile icon={BriefcaseBusiness} />
          <View style={styles.lines}>
            {businessName !== '' && <AppText variant="bodyStrong">{businessName}</AppText>}
            {businessContact !== '' && (
              <AppText variant="caption" color={colors.textSecondary}>
                {businessContact}
              </AppText>
            )}
          </View>
        </View>
      )}
      <Button
        label={hasDetails ? 'Edit business details' : 'Add business details'}
        variant="tonal"
        size="medium"
        onPress={onEditPress}
      />
    </SettingsCard>
  );
};

const styles = StyleSheet.create({
  details: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1},
});
