import { IMPORT_FIELDS } from '@election-platform/contract/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, Field, MenuGroup, Row } from '@/components';
import { formatNumber } from '@/lib/format';
import { ColumnSheet } from './column-sheet';
import { StepFrame } from './frame';
import { Preview } from './preview';
import { RowFilters } from './row-filters';

const WAYS = { matchBy: ['code', 'name'], winners: ['column', 'most-votes'] };

function WayField({ job: { choices, choose }, name }) {
  const { t } = useTranslation('imports', { keyPrefix: name });
  const options = WAYS[name].map((value) => ({ value, label: t(value) }));
  return (
    <Field label={t('label')} hint={t(`${choices[name]}-hint`)}>
      <ChipGroup
        label={t('label')}
        options={options}
        value={choices[name]}
        onChange={(value) => choose({ [name]: value })}
      />
    </Field>
  );
}

export function ColumnsStep({ job }) {
  const { t } = useTranslation('imports');
  const { table, choices, target, tryOut } = job;
  const [editing, setEditing] = useState(null);
  const fields = IMPORT_FIELDS[target.kind];
  const names = Object.keys(fields);

  function sourceOf(name) {
    const value = choices.set[name]?.trim();
    return choices.columns[name]?.join(' + ') ?? (value ? t('columns.always', { value }) : null);
  }

  const missing = names.find((name) => fields[name].required && !sourceOf(name));
  const nobodyWins = choices.winners === 'column' && sourceOf('votes') && !sourceOf('isWinner');
  const action = {
    label: t('columns.check'),
    disabled: Boolean(missing),
    reason: missing && t('columns.missing', { field: t(`fields.${missing}`) }),
    onPress: tryOut,
  };
  const instruction = t('columns.instruction', { count: table.total, number: formatNumber(table.total) });

  return (
    <StepFrame job={job} instruction={instruction} action={action}>
      <MenuGroup>
        {names.map((name) => (
          <Row
            key={name}
            icon={sourceOf(name) ? 'check-circle' : 'circle'}
            tone={sourceOf(name) ? 'positive' : 'faint'}
            label={t(`fields.${name}`)}
            value={sourceOf(name) ?? t(fields[name].required ? 'columns.needed' : 'columns.unused')}
            onPress={() => setEditing(name)}
          />
        ))}
      </MenuGroup>
      {target.kind === 'results' && <WayField job={job} name="winners" />}
      {nobodyWins && <Callout tone="attention" text={t('winners.nobody')} />}
      <WayField job={job} name="matchBy" />
      <Preview table={table} choices={choices} fields={names.filter(sourceOf)} />
      <RowFilters job={job} />
      {editing && <ColumnSheet job={job} field={editing} onClose={() => setEditing(null)} />}
    </StepFrame>
  );
}
