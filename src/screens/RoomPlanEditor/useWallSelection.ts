import {useState} from 'react';
import type {ItemDocument} from '../../domain/item';
import {getSelectionAfterEdit} from '../../domain/roomPlan/getSelectionAfterEdit';
import type {RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import {findNextWallIndex} from '../../domain/roomPlan/wallLengths';

interface WallSelection {
  wallIndex: number | null;
  selectWall: (wallIndex: number | null) => void;
  /** Declares that the next change of `document` is an undo. */
  expectUndo: () => void;
}

/** Holds the selected wall, and moves it in the same render as each change of `document`. */
export function useWallSelection(document: ItemDocument<RoomPlanContent>): WallSelection {
  const [state, setState] = useState(() => ({
    document,
    wallIndex: findNextWallIndex(document.content),
    isUndo: false,
  }));

  let {wallIndex} = state;
  if (document !== state.document) {
    wallIndex = getSelectionAfterEdit(wallIndex, {
      previous: state.document.content,
      next: document.content,
      isUndo: state.isUndo,
    });
    setState({document, wallIndex, isUndo: false});
  }

  return {
    wallIndex,
    selectWall: index => setState(previous => ({...previous, wallIndex: index})),
    expectUndo: () => setState(previous => ({...previous, isUndo: true})),
  };
}
