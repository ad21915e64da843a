import { useTranslation } from 'react-i18next';
import { SwitchField, Text, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { FormScreen, Loaded, useFreshCall } from './frames';

function OperatorForm({ operator }) {
  const { t } = useTranslation('admin', { keyPrefix: 'operator' });
  const form = useCallForm('saveOperator', { defaultValues: operator });
  const { control } = form;
  return (
    <FormScreen title={t('title')} form={form} call="saveOperator">
      <Text tone="muted">{t('intro')}</Text>
      <TextField control={control} name="name" label={t('name')} />
      <SwitchField
        control={control}
        name="isAuthority"
        label={t('isAuthority')}
        hint={t('isAuthorityHint')}
      />
      <TextField control={control} name="contact" label={t('contact')} hint={t('contactHint')} />
      <TextField control={control} name="url" kind="url" label={t('url')} />
    </FormScreen>
  );
}

export function OperatorScreen() {
  const { t } = useTranslation('admin');
  return (
    <Loaded title={t('operator.title')} query={useFreshCall('getAdminOverview')}>
      {({ operator }) => <OperatorForm operator={operator} />}
    </Loaded>
  );
}
