import {useRef, type FC} from 'react';
import {FlatList} from 'react-native';
import type {LengthUnit} from '../../domain/length/units';
import type {Reading} from '../../domain/measurement/measurementContent';
import {READING_ROW_HEIGHT, ReadingRow} from './ReadingRow';
import type {MeasurementSheetState} from './useMeasurementEditor';

function getRowLayout(
  _readings: unknown,
  index: number,
): {index: number; length: number; offset: number} {
  return {index, length: READING_ROW_HEIGHT, offset: index * READING_ROW_HEIGHT};
}

interface ReadingListProps {
  readings: Reading[];
  activeReadingId: string;
  lengthUnit: LengthUnit;
  isReadOnly: boolean;
  onOpenSheet: (sheet: MeasurementSheetState) => void;
}

/** Scrolls to the active reading when a reading is added or the list is resized. */
export const ReadingList: FC<ReadingListProps> = ({readings, activeReadingId, ...rowProps}) => {
  const listRef = useRef<FlatList<Reading>>(null);
  const rowCountRef = useRef(0);

  const scrollToActiveRow = () =>
    listRef.current?.scrollToIndex({
      index: readings.findIndex(({id}) => id === activeReadingId),
      viewPosition: 1,
      animated: false,
    });

  const handleContentSizeChange = () => {
    if (readings.length > rowCountRef.current) {
      scrollToActiveRow();
    }
    rowCountRef.current = readings.length;
  };

  return (
    <FlatList
      ref={listRef}
      data={readings}
      renderItem={({item, index}) => (
        <ReadingRow
          reading={item}
          readingNumber={index + 1}
          isActive={item.id === activeReadingId}
          {...rowProps}
        />
      )}
      getItemLayout={getRowLayout}
      initialNumToRender={6}
      windowSize={3}
      onLayout={scrollToActiveRow}
      onContentSizeChange={handleContentSizeChange}
    />
  );
};
