import {useState, type FC} from 'react';
import {LengthEntrySheet} from '../../../components/lengthEntry/LengthEntrySheet';
import type {QuantityInput} from '../../../components/quantities/describeQuantities';
import {getUnitSystem, type LengthUnit} from '../../../domain/length/units';
import type {QuantityInputs} from '../../../domain/quantities/quantityInputs';
import {setQuantityInputs} from '../../../domain/quantities/setQuantityInputs';
import {upsertOpening} from '../../../domain/roomPlan/openings';
import type {RoomPlanContent} from '../../../domain/roomPlan/roomPlanContent';
import {getFlooringFields, getPaintFields} from './materialFields';
import {MaterialSheet} from './MaterialSheet';
import {QuantityList} from './QuantityList';

interface QuantitiesSheetProps {
  content: RoomPlanContent;
  lengthUnit: LengthUnit;
  isReadOnly: boolean;
  onEdit: (getNextContent: (content: RoomPlanContent) => RoomPlanContent) => void;
}

/** Shows the room's quantities, or the form of the input that is being edited. */
export const QuantitiesSheet: FC<QuantitiesSheetProps> = ({
  content,
  lengthUnit,
  isReadOnly,
  onEdit,
}) => {
  const [input, setInput] = useState<QuantityInput | null>(null);
  const {ceilingHeight, flooring, paint} = content.quantityInputs ?? {};
  const unitSystem = getUnitSystem(lengthUnit);

  const showList = () => setInput(null);
  const commitEdit: typeof onEdit = getNextContent => {
    onEdit(getNextContent);
    showList();
  };
  const commitInputs = (changes: QuantityInputs) =>
    commitEdit(previous => setQuantityInputs(previous, changes));

  switch (input?.kind) {
    case 'ceilingHeight':
      return (
        <LengthEntrySheet
          title="Ceiling height"
          lengthUnit={lengthUnit}
          placeholderMm={ceilingHeight?.valueMm}
          isRoomDimension
          isReplacing={ceilingHeight !== undefined}
          submitLabel="Set height"
          onSubmit={({valueMm, entryUnitSystem}) =>
            commitInputs({ceilingHeight: {valueMm, entryUnitSystem}})
          }
          onBack={showList}
        />
      );
    case 'openingHeight':
      return (
        <LengthEntrySheet
          title={input.opening.kind === 'door' ? 'Door height' : 'Window height'}
          lengthUnit={lengthUnit}
          placeholderMm={input.opening.height?.valueMm}
          isReplacing={input.opening.height !== undefined}
          submitLabel="Set height"
          onSubmit={({valueMm, entryUnitSystem}) =>
            commitEdit(previous =>
              upsertOpening(previous, {...input.opening, height: {valueMm, entryUnitSystem}}),
            )
          }
          onBack={showList}
        />
      );
    case 'flooring':
      return (
        <MaterialSheet
          title="Flooring"
          fields={getFlooringFields(unitSystem)}
          storedValues={flooring}
          onSubmit={values => commitInputs({flooring: values})}
          onBack={showList}
        />
      );
    case 'paint':
      return (
        <MaterialSheet
          title="Wall paint"
          fields={getPaintFields(unitSystem)}
          storedValues={paint}
          onSubmit={values => commitInputs({paint: values})}
          onBack={showList}
        />
      );
    default:
      return (
        <QuantityList
          content={content}
          lengthUnit={lengthUnit}
          onInputPress={isReadOnly ? undefined : setInput}
        />
      );
  }
};
