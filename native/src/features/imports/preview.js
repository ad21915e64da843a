import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Section, Table } from '@/components';

const COLUMN_WIDTH = 128;

/** The file's first rows as the chosen columns read them. */
export function Preview({ table: { headers, rows }, choices, fields }) {
  const { t } = useTranslation('imports');
  const cellOf = (cells, field) =>
    choices.columns[field]
      ?.map((header) => cells[headers.indexOf(header)])
      .join(' ')
      .trim() ?? choices.set[field];
  const columns = fields.map((key) => ({
    key,
    title: t(`fields.${key}`),
    render: (cells) => cellOf(cells, key),
  }));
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
