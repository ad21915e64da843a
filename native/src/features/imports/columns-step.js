import { IMPORT_FIELDS, RESULT_KINDS } from '@election-platform/contract/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, MenuGroup, Row } from '@/components';
import { formatNumber } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { fieldsToMap } from './choices';
import { ColumnSheet } from './column-sheet';
import { StepFrame } from './frame';
import { Preview } from './preview';
import { RowFilters } from './row-filters';
import { UnreadColumns } from './unread-columns';
import { WayField } from './way-field';
import { WideColumns } from './wide-columns';

export function ColumnsStep({ job }) {
  const { t } = useTranslation('imports');
  const { table, choices, target, tryOut, inspect } = job;
  const { layout, wide, stage, winners } = choices;
  const [editing, setEditing] = useState(null);
  const isWide = useIsWide();
  const half = `gap-3 ${isWide ? 'flex-1' : ''}`;
  const names = fieldsToMap(target.kind, choices);
  const isNeeded = (name) =>
    IMPORT_FIELDS[target.kind][name].required || (name === 'votes' && target.kind === 'stationResults');

  function sourceOf(name) {
    const value = choices.set[name]?.trim();
    return choices.columns[name]?.join(' + ') ?? (value ? t('columns.always', { value }) : null);
  }

  const isRead = (name) =>
    layout === 'rows' ? sourceOf(name) : wide.some(({ columns, set }) => columns[name] || set[name]);
  const lacksVotes = layout !== 'rows' && !(wide.length && wide.every(({ columns }) => columns.votes));
  const missing = lacksVotes ? 'votes' : names.find((name) => isNeeded(name) && !sourceOf(name));
  const declares = target.kind === 'results' && stage === 'final';
  const nobodyWins = declares && winners === 'column' && isRead('votes') && !isRead('isWinner');
  const action = {
    label: t('columns.check'),
    disabled: Boolean(missing),
    reason: missing && t('columns.missing', { field: t(`fields.${missing}`) }),
    onPress: tryOut,
  };
  const instruction = t('columns.instruction', { count: table.total, number: formatNumber(table.total) });

  return (
    <StepFrame job={job} instruction={instruction} action={action}>
      {table.byStation && (
        <Callout tone="attention" text={t('columns.byStation')}>
          <Button small label={t('columns.asStations')} onPress={() => inspect({ kind: 'stationResults' })} />
        </Callout>
      )}
      {table.remembered && <Callout tone="positive" text={t('columns.remembered')} />}
      <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
        <View className={half}>
          {target.kind === 'results' && <WayField job={job} name="stage" />}
          {RESULT_KINDS.includes(target.kind) && <WideColumns job={job} />}
          <MenuGroup>
            {names.map((name) => (
              <Row
                key={name}
                icon={sourceOf(name) ? 'check-circle' : 'circle'}
                tone={sourceOf(name) ? 'positive' : 'faint'}
                label={t(`fields.${name}`)}
                value={sourceOf(name) ?? t(isNeeded(name) ? 'columns.needed' : 'columns.unused')}
                onPress={() => setEditing(name)}
              />
            ))}
          </MenuGroup>
          <UnreadColumns job={job} />
        </View>
        <View className={half}>
          {declares && <WayField job={job} name="winners" />}
          {nobodyWins && <Callout tone="attention" text={t('winners.nobody')} />}
          <WayField job={job} name="matchBy" />
          <Preview table={table} choices={choices} fields={names.filter(sourceOf)} />
          <RowFilters job={job} />
        </View>
      </View>
      {editing && <ColumnSheet job={job} field={editing} onClose={() => setEditing(null)} />}
    </StepFrame>
  );
}
