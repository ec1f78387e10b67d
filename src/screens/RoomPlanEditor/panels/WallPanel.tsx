import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {IconButton} from '../../../components/controls/IconButton';
import {DevicesChip} from '../../../components/devices/DevicesChip';
import {
  describeWallSource,
  formatWallLength,
  OPENING_NAMES,
} from '../../../components/drawing/roomPlan/roomPlanText';
import {LengthInputButtons} from '../../../components/lengthEntry/LengthInputButtons';
import {selectIsLaserConnected} from '../../../core/devices.slice';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {OPENING_KINDS} from '../../../domain/roomPlan/roomPlanContent';
import {countMeasuredWalls} from '../../../domain/roomPlan/wallLengths';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useScreenSizeClass} from '../../../hooks/useScreenSizeClass';
import {OPENING_ICONS} from '../openingIcons';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {PanelHeading} from './PanelHeading';
import {SecondaryButton} from './SecondaryButton';

function describeWall(
  {room, lengthUnit}: RoomPlanEditorState,
  wallIndex: number,
  isLaserConnected: boolean,
) {
  const wallLength = room.wallLengths[wallIndex];
  if (wallLength?.basis === 'measured') {
    return {
      status: formatWallLength(wallLength, lengthUnit),
      detail: describeWallSource(room, wallIndex),
    };
  }
  const status = `${countMeasuredWalls(room.content)} of ${room.content.walls.length} measured`;
  if (wallLength?.basis === 'derived') {
    return {status, detail: 'measure to check'};
  }
  return {status, detail: isLaserConnected ? 'shoot to fill this wall' : 'enter this length'};
}

interface WallPanelProps {
  editor: RoomPlanEditorState;
  wallIndex: number;
}

/** The actions on the selected wall. On a narrow phone its middle row is folded into the heading. */
export const WallPanel: FC<WallPanelProps> = ({editor, wallIndex}) => {
  const {isNarrow} = useScreenSizeClass();
  const {status, detail} = describeWall(editor, wallIndex, useAppSelector(selectIsLaserConnected));

  const OpeningButton = isNarrow ? IconButton : SecondaryButton;
  const openingButtons = OPENING_KINDS.map(kind => (
    <OpeningButton
      key={kind}
      label={OPENING_NAMES[kind]}
      icon={OPENING_ICONS[kind]}
      onPress={() => editor.startOpening(kind, wallIndex)}
    />
  ));

  return (
    <>
      <PanelHeading
        title={`Wall ${getWallName(wallIndex)}`}
        subtitle={isNarrow ? status : `${status} · ${detail}`}>
        <View style={styles.iconButtons}>
          {isNarrow && openingButtons}
          <IconButton
            icon={EllipsisVertical}
            label="Wall options"
            onPress={() => editor.openSheet({kind: 'wallMenu', wallIndex})}
          />
          {isNarrow ? (
            <DevicesChip isCollapsible backdrop="surface" />
          ) : (
            <IconButton icon={X} label="Deselect wall" onPress={() => editor.selectWall(null)} />
          )}
        </View>
      </PanelHeading>
      {!isNarrow && (
        <View style={buttonRowStyles.row}>
          <View style={styles.openingButtons}>{openingButtons}</View>
          <DevicesChip backdrop="surface" />
        </View>
      )}
      <LengthInputButtons
        laser={editor.laser}
        onEnterManually={() => editor.openSheet({kind: 'wallLength', wallIndex})}
      />
    </>
  );
};

const styles = StyleSheet.create({
  openingButtons: {...buttonRowStyles.row, flexGrow: 1, minWidth: 220},
  iconButtons: {flexDirection: 'row', marginHorizontal: -6},
});
