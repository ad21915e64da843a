import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Section, Table } from '@/components';

const COLUMN_WIDTH = 128;

/** The file's first rows as the chosen columns read them. */
export function Preview({ table: { headers, rows }, choices, fields }) {
  const { t } = useTranslation('imports');
  const reading = (names) => (cells) =>
    names
      .map((header) => cells[headers.indexOf(header)])
      .join(' ')
      .trim();
  const ofCandidates = choices.wide.flatMap((group) => Object.values(group.columns)).filter(Boolean);
  const columns = [
    ...fields.map((key) => ({
      key,
      title: t(`fields.${key}`),
      render: choices.columns[key] ? reading(choices.columns[key]) : () => choices.set[key],
    })),
    ...ofCandidates.map((names, key) => ({ key, title: names.join(' + '), render: reading(names) })),
  ];
  if (!columns.length) return null;
  return (
    <Section title={t('columns.preview')}>
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View className="grow" style={{ width: columns.length * COLUMN_WIDTH }}>
          <Table label={t('columns.preview')} columns={columns} rows={rows} />
        </View>
      </ScrollView>
    </Section>
  );
}
