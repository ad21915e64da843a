import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row, Sheet, Toggle } from '@/components';
import { HeaderChoices } from './header-choices';
import { WayField } from './way-field';

const EMPTY_GROUP = { columns: {}, set: {} };

const headedBy = (field, header) => ({ columns: { votes: [header] }, set: { [field]: header } });
const headersOf = (wide) => wide.flatMap(({ columns }) => columns.votes ?? []);

/** A column of votes for each candidate or party, who is named by its header. */
function NamedColumns({ job: { table, choices, choose } }) {
  const { t } = useTranslation('imports');
  const [open, setOpen] = useState(false);
  const chosen = headersOf(choices.wide);
  const toggle = (header) =>
    choose({
      wide: chosen.includes(header)
        ? choices.wide.filter(({ columns }) => columns.votes[0] !== header)
        : [...choices.wide, headedBy(choices.layout, header)],
    });
  const close = () => setOpen(false);
  return (
    <>
      <MenuGroup>
        <Row
          icon="columns"
          label={t('wide.columns')}
          hint={chosen.join(', ') || t('wide.choose')}
          onPress={() => setOpen(true)}
        />
      </MenuGroup>
      <Sheet
        open={open}
        title={t('wide.columns')}
        onClose={close}
        footer={<Button label={t('common:done')} onPress={close} />}
      >
        <HeaderChoices multiple table={table} label={t('wide.columns')} chosen={chosen} onPress={toggle} />
      </Sheet>
    </>
  );
}

/** A name, a party and votes, again and again along the row. */
function RepeatedGroups({
  job: {
    table,
    target,
    choices: { wide },
    choose,
  },
}) {
  const { t } = useTranslation('imports');
  const [editing, setEditing] = useState(null);
  const change = (group, changes) =>
    choose({ wide: wide.map((each) => (each === group ? { ...group, ...changes } : each)) });

  function pick(header) {
    const { group, field } = editing;
    change(group, {
      columns: { ...group.columns, [field]: group.columns[field]?.[0] === header ? null : [header] },
    });
    setEditing(null);
  }

  const groupRows = (group, index) => (
    <MenuGroup key={index} title={t('admin:ballot.numbered', { number: index + 1 })}>
      {['name', 'party', 'votes'].map((field) => (
        <Row
          key={field}
          label={t(`fields.${field}`)}
          value={group.columns[field]?.join(' + ') ?? t('columns.needed')}
          onPress={() => setEditing({ group, field })}
        />
      ))}
      {index === 0 && target.kind === 'results' && (
        <Toggle
          label={t('wide.firstWins')}
          value={Boolean(group.set.isWinner)}
          onChange={(wins) => change(group, { set: wins ? { isWinner: 'yes' } : {} })}
        />
      )}
      {index > 0 && index === wide.length - 1 && (
        <Row
          tone="danger"
          icon="trash-2"
          label={t('admin:ballot.remove', { number: index + 1 })}
          onPress={() => choose({ wide: wide.slice(0, -1) })}
        />
      )}
    </MenuGroup>
  );
  const label = editing && t(`fields.${editing.field}`);

  return (
    <>
      {wide.map(groupRows)}
      <Button
        variant="secondary"
        icon="plus"
        label={t('admin:ballot.add')}
        onPress={() => choose({ wide: [...wide, { ...EMPTY_GROUP }] })}
      />
      {editing && (
        <Sheet open title={label} onClose={() => setEditing(null)}>
          <HeaderChoices
            table={table}
            label={label}
            chosen={editing.group.columns[editing.field] ?? []}
            onPress={pick}
          />
        </Sheet>
      )}
    </>
  );
}

/** How a file of results lays out its candidates. */
export function WideColumns({ job }) {
  const { layout, wide } = job.choices;
  function carriedTo(next) {
    if (next === 'groups') return [EMPTY_GROUP];
    return next === 'rows' || layout === 'groups'
      ? []
      : headersOf(wide).map((header) => headedBy(next, header));
  }
  return (
    <>
      <WayField job={job} name="layout" also={(next) => ({ wide: carriedTo(next) })} />
      {layout === 'groups' && <RepeatedGroups job={job} />}
      {['name', 'party'].includes(layout) && <NamedColumns job={job} />}
    </>
  );
}
