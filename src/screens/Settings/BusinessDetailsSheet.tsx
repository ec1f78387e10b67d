import type {FC} from 'react';
import {TextFormSheet} from '../../components/sheets/TextFormSheet';
import {selectSettings, updateSettings} from '../../core/settings.slice';
import type {Settings} from '../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {businessDetailsSchema} from '../../utils/validation';

const FIELDS = [
  {
    name: 'businessName',
    label: 'Business name',
    placeholder: 'Your own or your firm’s',
    autoCapitalize: 'words',
    autoFocus: true,
  },
  {
    name: 'businessContact',
    label: 'Contact line',
    placeholder: 'Phone, email or website',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
] as const;

interface BusinessDetailsSheetProps {
  onSaved: () => void;
}

export const BusinessDetailsSheet: FC<BusinessDetailsSheetProps> = ({onSaved}) => {
  const dispatch = useAppDispatch();
  const {businessName, businessContact} = useAppSelector(selectSettings);

  const saveDetails = (details: Partial<Settings>) => {
    dispatch(updateSettings(details));
    onSaved();
  };

  return (
    <TextFormSheet
      title="Your business"
      fields={FIELDS}
      initialValues={{businessName, businessContact}}
      schema={businessDetailsSchema}
      onSubmit={saveDetails}
    />
  );
};
