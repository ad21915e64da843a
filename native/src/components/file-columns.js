import { useTranslation } from 'react-i18next';
import { saveFile } from '@/lib/files';
import { Button } from './button';
import { MenuGroup, Row } from './rows';
import { showFailure } from './show-failure';
import { Text } from './text';

/** Says what a spreadsheet must hold. `columns` are the props of rows, and `example` is the lines of a CSV file. */
export function FileColumns({ intro, columns, example, fileName }) {
  const { t } = useTranslation();
  const save = () =>
    saveFile({ name: fileName, type: 'text/csv', content: example.join('\r\n') }).catch(showFailure);
  return (
    <>
      <Text className="px-1">{intro}</Text>
      <MenuGroup title={t('fileColumns.title')}>
        {columns.map((column) => (
          <Row key={column.label} {...column} />
        ))}
      </MenuGroup>
      <Button variant="quiet" icon="download" label={t('fileColumns.example')} onPress={save} />
    </>
  );
}
