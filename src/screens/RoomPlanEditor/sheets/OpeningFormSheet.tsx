import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {OPENING_NAMES} from '../../../components/drawing/roomPlan/roomPlanText';
import {Banner} from '../../../components/layout/Banner';
import {LastReadingBanner} from '../../../components/lengthEntry/LastReadingBanner';
import {SheetBody} from '../../../components/sheets/SheetBody';
import {selectIsLaserConnected} from '../../../core/devices.slice';
import {formatLength} from '../../../domain/length/formatLength';
import {deleteOpening} from '../../../domain/roomPlan/openings';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useLaserReading} from '../../../hooks/useLaserReading';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {DoorSwingControls} from './DoorSwingControls';
import {OpeningLengthRow} from './OpeningLengthRow';
import {LENGTH_FIELDS, type LengthFieldName, type OpeningForm} from './useOpeningForm';

export const FIELD_LABELS: Record<LengthFieldName, string> = {
  offset: 'Offset',
  width: 'Width',
  height: 'Height',
};

interface OpeningFormSheetProps {
  editor: RoomPlanEditorState;
  form: OpeningForm;
  onKeypadRequest: (field: LengthFieldName) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

/** Laser readings fill the fields of a new opening in turn. */
export const OpeningFormSheet: FC<OpeningFormSheetProps> = ({
  editor,
  form,
  onKeypadRequest,
  children,
}) => {
  const {id, kind, swing} = form.opening;
  const isLaserConnected = useAppSelector(selectIsLaserConnected);
  const targetField = form.isNew ? form.unsetFields.at(0) : undefined;
  const laser = useLaserReading({
    isEnabled: true,
    hasEmptyTarget: targetField !== undefined,
    onLength: length => targetField && form.setLength(targetField, length),
  });

  const handleFieldPress = (field: LengthFieldName) => {
    if (laser.lastReading && !targetField) {
      form.setLength(field, laser.lastReading);
      laser.dismissLastReading();
    } else {
      onKeypadRequest(field);
    }
  };

  const handleDeletePress = () => {
    editor.editContent(content => deleteOpening(content, id));
    editor.closeSheet();
  };

  const footer = (
    <>
      {form.error !== undefined && <Banner tone="danger" message={form.error} />}
      <View style={buttonRowStyles.row}>
        {!form.isNew && (
          <Button
            label={`Delete ${kind}`}
            variant="dangerTonal"
            onPress={handleDeletePress}
            style={buttonRowStyles.button}
          />
        )}
        <Button
          label={form.isNew ? `Add ${kind}` : 'Done'}
          onPress={form.submitForm}
          style={buttonRowStyles.button}
        />
      </View>
    </>
  );

  return (
    <SheetBody title={OPENING_NAMES[kind]} hasUnsavedInput={form.isDirty} footer={footer}>
      {children}
      <LastReadingBanner
        laser={laser}
        lengthUnit={editor.lengthUnit}
        noTargetHint={targetField ? undefined : 'Tap a field to use it'}
      />
      {LENGTH_FIELDS.map(field => {
        const length = form.values[field];
        return (
          <OpeningLengthRow
            key={field}
            label={FIELD_LABELS[field]}
            valueText={length ? formatLength(length.valueMm, editor.lengthUnit) : null}
            isLaserTarget={isLaserConnected && field === targetField}
            onPress={() => handleFieldPress(field)}
            onClear={
              field === 'height' && length ? () => form.setLength(field, undefined) : undefined
            }
          />
        );
      })}
      {kind === 'door' && <DoorSwingControls swing={swing} onChange={form.setSwing} />}
    </SheetBody>
  );
};
