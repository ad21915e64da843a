import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, MenuGroup, Row, Section, Sheet, Text } from '@/components';
import { fieldsToMap, unreadHeaders } from './choices';
import { samplesOf } from './header-choices';

/** The file's columns that nothing reads. A tap gives one a field. */
export function UnreadColumns({ job: { table, target, choices, choose } }) {
  const { t } = useTranslation('imports');
  const [header, setHeader] = useState(null);
  const unread = unreadHeaders(table, target.kind, choices);
  if (!unread.length) return null;

  function readAs(field) {
    choose({ columns: { ...choices.columns, [field]: [header] }, set: { ...choices.set, [field]: '' } });
    setHeader(null);
  }

  return (
    <Section title={t('unread.title', { count: unread.length })}>
      <Text tone="muted">{t('unread.text')}</Text>
      <ChipRow>
        {unread.map((each) => (
          <Chip key={each} label={each} onPress={() => setHeader(each)} />
        ))}
      </ChipRow>
      {header && (
        <Sheet open title={t('unread.which', { header })} onClose={() => setHeader(null)}>
          <Text tone="muted">{samplesOf(table, header).join(' · ')}</Text>
          <MenuGroup>
            {fieldsToMap(target.kind, choices).map((field) => (
              <Row
                key={field}
                label={t(`fields.${field}`)}
                value={choices.columns[field]?.join(' + ')}
                onPress={() => readAs(field)}
              />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </Section>
  );
}
