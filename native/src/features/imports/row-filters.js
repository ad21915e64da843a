import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  IconButton,
  Input,
  MenuGroup,
  PickerBox,
  Row,
  Section,
  Segmented,
  Sheet,
  Text,
} from '@/components';
import { HeaderChoices, samplesOf } from './header-choices';

function FilterSheet({ table, onAdd, onClose }) {
  const { t } = useTranslation('imports', { keyPrefix: 'filters' });
  const [mode, setMode] = useState('except');
  const [header, setHeader] = useState(null);
  const [value, setValue] = useState('');
  const modes = ['except', 'only'].map((name) => ({ value: name, label: t(`modes.${name}`) }));
  const footer = header && (
    <Button label={t('apply')} onPress={() => onAdd({ mode, header, value: value.trim() })} />
  );

  return (
    <Sheet open title={t(header ? 'chooseValue' : 'chooseColumn')} onClose={onClose} footer={footer}>
      {header ? (
        <>
          <Segmented label={t('title')} options={modes} value={mode} onChange={setMode} />
          <PickerBox label={t('column')} text={header} onPress={() => setHeader(null)} />
          <Input
            label={t('value')}
            hint={t('valueHint')}
            value={value}
            onChangeText={setValue}
            autoCapitalize="none"
          />
          <ChipGroup
            label={t('samples')}
            options={samplesOf(table, header).map((sample) => ({ value: sample, label: sample }))}
            value={value}
            onChange={setValue}
          />
        </>
      ) : (
        <HeaderChoices table={table} label={t('column')} chosen={[]} onPress={setHeader} />
      )}
    </Sheet>
  );
}

export function RowFilters({ job: { table, choices, choose } }) {
  const { t } = useTranslation('imports', { keyPrefix: 'filters' });
  const [adding, setAdding] = useState(false);
  const { filters } = choices;

  function add(filter) {
    choose({ filters: [...filters, filter] });
    setAdding(false);
  }

  function rowFor(filter, index) {
    const label = t(filter.mode, filter);
    const remove = () => choose({ filters: filters.filter((other) => other !== filter) });
    return (
      <Row
        key={index}
        icon="filter"
        label={label}
        right={<IconButton icon="x" label={t('remove', { label })} onPress={remove} />}
      />
    );
  }

  return (
    <Section title={t('title')}>
      {filters.length === 0 && <Text tone="muted">{t('intro')}</Text>}
      <MenuGroup>{filters.map(rowFor)}</MenuGroup>
      <Button variant="secondary" icon="filter" label={t('add')} onPress={() => setAdding(true)} />
      {adding && <FilterSheet table={table} onAdd={add} onClose={() => setAdding(false)} />}
    </Section>
  );
}
