import X from 'lucide-react-native/icons/x';
import {useContext, type ReactNode} from 'react';
import {colors} from '../../../theme/colors';
import {IconButton} from '../../controls/IconButton';
import {SegmentedControl} from '../../controls/SegmentedControl';
import {SheetContext} from '../../sheets/SheetContext';
import {EXPORT_FORMATS, type ExportRequest} from './exportRequest';

interface FormatPickerProps<Format> {
  formats: readonly Format[];
  value: Format;
  onChange: (format: NoInfer<Format>) => void;
}

/** A sheet's header accessory. It includes Close, because the sheet can cover the whole mask. */
export const FormatPicker = <Format extends ExportRequest['format']>({
  formats,
  value,
  onChange,
}: FormatPickerProps<Format>): ReactNode => {
  const {requestClose} = useContext(SheetContext);
  const options = formats.map(format => ({value: format, label: EXPORT_FORMATS[format].label}));
  return (
    <>
      <SegmentedControl label="Format" options={options} value={value} onChange={onChange} />
      <IconButton icon={X} label="Close" color={colors.textSecondary} onPress={requestClose} />
    </>
  );
};
