import Ruler from 'lucide-react-native/icons/ruler';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {AppText} from '../../components/text/AppText';
import {LengthText} from '../../components/text/LengthText';
import {formatLength} from '../../domain/length/formatLength';
import {sumLengthsMm} from '../../domain/length/measuredLength';
import {updateReading, type Reading} from '../../domain/measurement/measurementContent';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {LabelPresets} from './LabelPresets';
import {PhotoButton} from './PhotoButton';
import {ReadingList} from './ReadingList';
import type {MeasurementEditorState} from './useMeasurementEditor';

const EMPTY_MESSAGE = 'Shoot with your laser or type a length.';

interface ReadingsCardProps extends Pick<
  MeasurementEditorState,
  'activeReading' | 'lengthUnit' | 'isReadOnly' | 'editContent' | 'openSheet'
> {
  readings: Reading[];
  photoPath: string | null;
}

export const ReadingsCard = memo<ReadingsCardProps>(props => {
  const {readings, activeReading, photoPath, lengthUnit, isReadOnly, editContent, openSheet} =
    props;
  const insets = useSafeAreaInsets();
  const {isShort} = useScreenSizeClass();

  const openPhotoSheet = useLatestCallback(() => openSheet({kind: 'photo'}));
  const labelActiveReading = useLatestCallback((label: string) => {
    if (activeReading) {
      editContent(content => updateReading(content, activeReading.id, {label}));
    }
  });

  const emptyState = isShort ? (
    <AppText color={colors.textSecondary} style={styles.emptyMessage}>
      {EMPTY_MESSAGE}
    </AppText>
  ) : (
    <EmptyState icon={Ruler} title="No readings yet" message={EMPTY_MESSAGE} />
  );

  return (
    <View style={[styles.area, isReadOnly && {marginBottom: insets.bottom}]}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <SectionHeader title="Readings">
            {(!isReadOnly || photoPath !== null) && (
              <PhotoButton photoPath={photoPath} onPress={openPhotoSheet} />
            )}
          </SectionHeader>
          {readings.length === 0 && emptyState}
        </View>
        {activeReading && (
          <>
            <ReadingList
              readings={readings}
              activeReadingId={activeReading.id}
              lengthUnit={lengthUnit}
              isReadOnly={isReadOnly}
              onOpenSheet={openSheet}
            />
            {!isReadOnly && !isShort && (
              <View style={styles.presets}>
                <LabelPresets selectedLabel={activeReading.label} onSelect={labelActiveReading} />
              </View>
            )}
            <View accessible style={[styles.totalRow, !isReadOnly && styles.indentedTotalRow]}>
              <AppText color={colors.textSecondary}>Total</AppText>
              <LengthText variant="bodyStrong">
                {formatLength(sumLengthsMm(readings), lengthUnit)}
              </LengthText>
            </View>
          </>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  area: {flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  card: {flexShrink: 1, padding: 0},
  header: {paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg},
  emptyMessage: {paddingVertical: spacing.sm},
  presets: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
  totalRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // Aligns the total with the values, which end at each row's menu button.
  indentedTotalRow: {paddingRight: sizes.touchTarget - spacing.md},
});
