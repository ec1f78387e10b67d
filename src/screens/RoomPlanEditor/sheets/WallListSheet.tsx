import type {FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  describeOpeningError,
  describeOpeningSize,
  describeWallSource,
  formatWallLength,
  OPENING_NAMES,
} from '../../../components/drawing/roomPlan/roomPlanText';
import {Divider} from '../../../components/layout/Divider';
import {IconTile} from '../../../components/layout/IconTile';
import {SheetBody} from '../../../components/sheets/SheetBody';
import {AppText} from '../../../components/text/AppText';
import {LengthText} from '../../../components/text/LengthText';
import type {CheckedOpening} from '../../../domain/roomPlan/analyzeRoom';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {colors, tones} from '../../../theme/colors';
import {radii} from '../../../theme/metrics';
import {OPENING_ICONS} from '../openingIcons';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {WallListRow} from './WallListRow';

const BADGE_SIZE = 34;

interface WallListSheetProps {
  editor: RoomPlanEditorState;
}

const WallRow: FC<WallListSheetProps & {wallIndex: number}> = ({editor, wallIndex}) => {
  const {room, lengthUnit} = editor;
  const wallLength = room.wallLengths[wallIndex];
  const isSuspect = room.suspectWallIndices.includes(wallIndex);
  const tone = isSuspect ? tones.danger : tones.primary;
  const name = getWallName(wallIndex);
  const lengthText = formatWallLength(wallLength, lengthUnit);
  const sourceText = describeWallSource(room, wallIndex) + (isSuspect ? ' · check this' : '');

  const selectWall = () => {
    editor.selectWall(wallIndex);
    editor.closeSheet();
  };

  return (
    <WallListRow
      label={`Wall ${name}, ${lengthText}, ${sourceText}`}
      isReadOnly={editor.isReadOnly}
      onPress={selectWall}>
      <View style={[styles.badge, {backgroundColor: tone.background}]}>
        <AppText variant="bodyStrong" color={tone.foreground}>
          {name}
        </AppText>
      </View>
      <AppText color={isSuspect ? colors.danger : colors.textSecondary} style={styles.fill}>
        {sourceText}
      </AppText>
      {wallLength?.basis === 'measured' ? (
        <LengthText variant="bodyStrong">{lengthText}</LengthText>
      ) : (
        <LengthText color={colors.textSecondary}>{lengthText}</LengthText>
      )}
    </WallListRow>
  );
};

const OpeningRow: FC<WallListSheetProps & {checkedOpening: CheckedOpening}> = ({
  editor,
  checkedOpening,
}) => {
  const {opening, wallIndex, error} = checkedOpening;
  const name = OPENING_NAMES[opening.kind];
  const description = error
    ? describeOpeningError('It', error, editor.lengthUnit)
    : describeOpeningSize(editor.room, checkedOpening, editor.lengthUnit);
  return (
    <WallListRow
      label={`${name} on wall ${getWallName(wallIndex)}, ${description}`}
      isReadOnly={editor.isReadOnly}
      onPress={() => editor.openSheet({kind: 'opening', wallIndex, opening})}>
      <IconTile
        icon={OPENING_ICONS[opening.kind]}
        tone={error ? 'danger' : 'neutral'}
        size={BADGE_SIZE}
      />
      <View style={styles.fill}>
        <AppText variant="captionMedium">{name}</AppText>
        <LengthText variant="caption" color={error ? colors.danger : colors.textSecondary}>
          {description}
        </LengthText>
      </View>
    </WallListRow>
  );
};

/** Every wall with its openings. It reaches by list what the canvas reaches by touch. */
export const WallListSheet: FC<WallListSheetProps> = ({editor}) => (
  <SheetBody title="Walls" isScrollable={false}>
    <FlatList
      data={editor.room.content.walls}
      ItemSeparatorComponent={Divider}
      alwaysBounceVertical={false}
      renderItem={({index}) => (
        <>
          <WallRow editor={editor} wallIndex={index} />
          {editor.room.openings
            .filter(({wallIndex}) => wallIndex === index)
            .map(checkedOpening => (
              <OpeningRow
                key={checkedOpening.opening.id}
                editor={editor}
                checkedOpening={checkedOpening}
              />
            ))}
        </>
      )}
    />
  </SheetBody>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  fill: {flex: 1},
});
