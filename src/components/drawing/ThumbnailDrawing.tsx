import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemDocument} from '../../domain/item';
import {formatLength} from '../../domain/length/formatLength';
import type {LengthUnit} from '../../domain/length/units';
import {getMarkupPhoto} from '../../domain/markup/markupPhoto';
import {analyzeRoom} from '../../domain/roomPlan/analyzeRoom';
import {colors} from '../../theme/colors';
import {ADD_ON_ICONS} from '../layout/addOnIcons';
import {IconTile} from '../layout/IconTile';
import {LengthText} from '../text/LengthText';
import {MarkedPhoto} from './markup/MarkedPhoto';
import {getFittedGeometry} from './roomPlan/planGeometry';
import {RoomPlanDrawing} from './roomPlan/RoomPlanDrawing';

const SIZE = {width: 168, height: 168};
const PLAN_MARGIN_PT = 26;
const SHOWN_READING_COUNT = 3;

interface ThumbnailDrawingProps {
  document: ItemDocument;
  lengthUnit: LengthUnit;
}

const ThumbnailContent: FC<ThumbnailDrawingProps> = ({document, lengthUnit}) => {
  const {content} = document;

  if (content.type === 'measurement' && content.readings.length > 0) {
    return content.readings.slice(0, SHOWN_READING_COUNT).map((reading, index) => (
      <LengthText
        key={reading.id}
        variant={index === 0 ? 'title' : 'body'}
        color={index === 0 ? colors.text : colors.textSecondary}
        allowFontScaling={false}>
        {formatLength(reading.valueMm, lengthUnit)}
      </LengthText>
    ));
  }

  if (content.type === 'roomplan' && content.sketch.length > 1) {
    const room = analyzeRoom(content);
    return (
      <RoomPlanDrawing
        room={room}
        geometry={getFittedGeometry(room, SIZE, PLAN_MARGIN_PT)}
        size={SIZE}
      />
    );
  }

  const photo = content.type === 'markup' && getMarkupPhoto({...document, content});
  if (photo) {
    // The photo covers the thumbnail, which crops it about its center.
    const scale = SIZE.width / Math.min(photo.size.width, photo.size.height);
    return <MarkedPhoto photo={photo} content={content} lengthUnit={lengthUnit} scale={scale} />;
  }

  return <IconTile {...ADD_ON_ICONS[ADD_ONS_BY_ITEM_TYPE[content.type].id]} size={64} />;
};

/** The square view that is captured as an item's thumbnail. */
export const ThumbnailDrawing: FC<ThumbnailDrawingProps> = props => (
  <View style={styles.frame}>
    <ThumbnailContent {...props} />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
});
