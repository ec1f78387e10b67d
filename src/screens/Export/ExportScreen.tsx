import {useMemo, useState, type FC} from 'react';
import {getItemPages} from '../../components/export/getItemPages';
import {numberPages} from '../../components/export/page/createPages';
import {usePageSetup} from '../../components/export/page/usePageSetup';
import {FormatPicker} from '../../components/export/sheet/FormatPicker';
import {PagePreview} from '../../components/export/sheet/PagePreview';
import {ShareControls} from '../../components/export/sheet/ShareControls';
import {SheetScreen} from '../../components/export/sheet/SheetScreen';
import {SheetBody} from '../../components/sheets/SheetBody';
import {selectProject} from '../../core/library.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';

export const ExportScreen: FC<RootScreenProps<typeof ROUTES.export>> = ({route}) => {
  const {document, unitSystem, projectId} = route.params;
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name ?? '');
  const setup = usePageSetup();
  const [format, setFormat] = useState<'pdf' | 'png'>('pdf');
  const pages = useMemo(
    () => numberPages(getItemPages({document, unitSystem, projectName}, setup)),
    [document, unitSystem, projectName, setup],
  );

  return (
    <SheetScreen>
      <SheetBody
        title="Export"
        isScrollable={false}
        headerAccessory={
          <FormatPicker formats={['pdf', 'png']} value={format} onChange={setFormat} />
        }
        footer={
          <ShareControls
            key={format}
            request={{format, nameParts: [projectName, document.title], pages}}
          />
        }>
        <PagePreview pages={pages} />
      </SheetBody>
    </SheetScreen>
  );
};
