import { useTranslation } from 'react-i18next';
import { Button, Input, Sheet, Text } from '@/components';
import { HeaderChoices } from './header-choices';

const JOINABLE = ['name', 'address'];
const SETTABLE = ['constituency', 'office', 'seats', 'booths', 'opens', 'closes'];

/** Says where one field comes from: a column, several joined, one value for every row, or nowhere. */
export function ColumnSheet({ job: { table, choices, choose }, field, onClose }) {
  const { t } = useTranslation('imports');
  const label = t(`fields.${field}`);
  const chosen = choices.columns[field] ?? [];
  const multiple = JOINABLE.includes(field);

  function take(headers, value = '') {
    choose({
      columns: { ...choices.columns, [field]: headers.length ? headers : null },
      set: { ...choices.set, [field]: value },
    });
  }
  function takeOnly(headers) {
    take(headers);
    onClose();
  }
  const toggle = (header) =>
    take(chosen.includes(header) ? chosen.filter((other) => other !== header) : [...chosen, header]);

  const footer = (
    <>
      <Button label={t('common:done')} onPress={onClose} />
      <Button variant="quiet" label={t('columns.leaveOut')} onPress={() => takeOnly([])} />
    </>
  );
  return (
    <Sheet open title={label} onClose={onClose} footer={footer}>
      {multiple && <Text tone="muted">{t('columns.joinHint')}</Text>}
      {SETTABLE.includes(field) && (
        <Input
          label={t('columns.sameValue')}
          hint={t('columns.sameValueHint')}
          value={choices.set[field] ?? ''}
          onChangeText={(value) => take([], value)}
        />
      )}
      <HeaderChoices
        table={table}
        label={label}
        chosen={chosen}
        multiple={multiple}
        onPress={multiple ? toggle : (header) => takeOnly([header])}
      />
    </Sheet>
  );
}
