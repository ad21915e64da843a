import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormError, MenuGroup, Row, Screen, Text } from '@/components';
import { showFailure } from '@/components/show-failure';
import { errorMessage } from '@/lib/api';
import { pickDocuments, saveFile } from '@/lib/files';
import { useAction, useCall } from '@/lib/query';
import { JoinLinks } from './join-links';
import { SheetPreview } from './sheet-preview';

const COLUMNS = { name: 'user', contact: 'phone', lead: 'corner-left-up', area: 'map-pin' };
const EXAMPLE = [
  'Name,Contact,Lead contact,Area',
  'Ada Example,ada@example.org,,North district',
  'Bayo Example,+1 202 555 0100,ada@example.org,Mill Lane',
].join('\r\n');

function Instructions() {
  const { t } = useTranslation('teams');
  const saveExample = () =>
    saveFile({ name: 'team.csv', type: 'text/csv', content: EXAMPLE }).catch(showFailure);
  return (
    <>
      <Text className="px-1">{t('import.intro')}</Text>
      <MenuGroup title={t('import.columns')}>
        {Object.entries(COLUMNS).map(([column, icon]) => (
          <Row
            key={column}
            icon={icon}
            label={t(`import.column.${column}`)}
            hint={t(`import.column.${column}Hint`)}
          />
        ))}
      </MenuGroup>
      <Button variant="quiet" icon="download" label={t('import.example')} onPress={saveExample} />
    </>
  );
}

export function ImportScreen() {
  const { t } = useTranslation('teams');
  const { teamId } = useLocalSearchParams();
  const teamName = useCall('getTeam', { teamId }).data?.name;
  const [file, setFile] = useState(null);
  const check = useAction('importMembers', { refresh: false });
  const add = useAction('importMembers');
  const [preview, failure] = [check.data, add.error ?? check.error];

  async function choose() {
    const [picked] = await pickDocuments();
    if (!picked) return;
    setFile(picked);
    add.reset();
    check.mutate({ teamId, file: picked, dryRun: true });
  }

  if (add.data)
    return (
      <JoinLinks
        title={t('import.title')}
        heading={t('import.done', { count: add.data.imported })}
        teamName={teamName}
        links={add.data}
      />
    );
  const footer = (
    <>
      <FormError message={failure && errorMessage(failure)} />
      {preview && (
        <Button
          label={t('import.action', { count: preview.imported })}
          disabled={!preview.imported}
          reason={t('import.nobody')}
          busy={add.isPending}
          onPress={() => add.mutate({ teamId, file })}
        />
      )}
      <Button
        variant={preview ? 'quiet' : 'primary'}
        small={Boolean(preview)}
        icon="upload"
        label={t(file ? 'import.chooseAnother' : 'import.choose')}
        busy={check.isPending}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen
      access="user"
      title={t('import.title')}
      subtitle={file?.name ?? teamName}
      scroll={!preview}
      footer={footer}
    >
      {preview ? <SheetPreview preview={preview} /> : <Instructions />}
    </Screen>
  );
}
