import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, ChipGroup, EncodingChoice, Field, Sheet, Text } from '@/components';
import { errorMessage } from '@/lib/api';

function ColumnsSheet({ fields, table, onChoose, onClose }) {
  const { t } = useTranslation('tables');
  const [columns, setColumns] = useState(table.columns);
  const options = [...new Set(table.headers)].filter(Boolean).map((value) => ({ value, label: value }));
  const missing = fields.find(({ name, required }) => required && !columns[name]);
  const footer = (
    <Button
      label={t('columns.use')}
      disabled={Boolean(missing)}
      reason={missing && t('columns.needed', { field: missing.label })}
      onPress={() => onChoose(columns)}
    />
  );
  return (
    <Sheet open onClose={onClose} title={t('columns.title')} footer={footer}>
      <Text tone="muted">{t('columns.joinHint')}</Text>
      {fields.map(({ name, label }) => (
        <Field key={name} label={label}>
          <ChipGroup
            multiple
            label={label}
            options={options}
            value={columns[name]}
            onChange={(headers) => setColumns({ ...columns, [name]: headers.length ? headers : null })}
          />
        </Field>
      ))}
    </Sheet>
  );
}

/** What a person settles about a file before it is stored: its code page, and the columns that hold `fields`. */
export function SheetQuestions({ check: { preview, error, answer }, fields }) {
  const { t } = useTranslation('tables');
  const [isMatching, setMatching] = useState(false);
  const lacksColumn = error?.code === 'missing_column';
  const table = lacksColumn ? error.body : preview;

  function choose(columns) {
    setMatching(false);
    answer({ columns: JSON.stringify(columns) });
  }
  return (
    <>
      <EncodingChoice error={error} onChoose={(encoding) => answer({ encoding })} />
      {lacksColumn && <Callout role="alert" tone="attention" text={errorMessage(error)} />}
      {preview?.warnings.map((warning) => (
        <Callout key={warning} tone="attention" text={warning} />
      ))}
      {table?.headers && (
        <Button
          variant="secondary"
          icon="columns"
          label={t('columns.title')}
          onPress={() => setMatching(true)}
        />
      )}
      {isMatching && (
        <ColumnsSheet fields={fields} table={table} onChoose={choose} onClose={() => setMatching(false)} />
      )}
    </>
  );
}
