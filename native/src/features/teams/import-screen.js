import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Done, FormError, goBack, Screen } from '@/components';
import { FileColumns } from '@/components/file-columns';
import { SheetQuestions } from '@/features/sheets/sheet-questions';
import { useSheetCheck } from '@/features/sheets/use-sheet-check';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';
import { JoinLinks } from './join-links';
import { SheetLeftovers, SheetPreview } from './sheet-preview';
import { useMyTeam } from './use-my-teams';

const COLUMNS = {
  name: 'user',
  contact: 'phone',
  lead: 'corner-left-up',
  area: 'map-pin',
  station: 'archive',
};
const FIELDS = ['name', 'contact', 'email', 'lead', 'area', 'station'];
const EXAMPLE = [
  'Name,Contact,Lead contact,Area',
  'Ada Example,ada@example.org,,North district',
  'Bayo Example,+1 202 555 0100,ada@example.org,Mill Lane',
];

function Instructions() {
  const { t } = useTranslation('teams');
  const columns = Object.entries(COLUMNS).map(([column, icon]) => ({
    icon,
    label: t(`import.column.${column}`),
    hint: t(`import.column.${column}Hint`),
  }));
  return <FileColumns intro={t('import.intro')} columns={columns} example={EXAMPLE} fileName="team.csv" />;
}

export function ImportScreen() {
  const { t } = useTranslation('teams');
  const { teamId } = useLocalSearchParams();
  const teamName = useMyTeam(teamId)?.name;
  const add = useAction('importMembers');
  const check = useSheetCheck('importMembers', { teamId }, add.reset);
  const { file, preview } = check;
  const failure = add.error ?? check.failure;
  const fields = FIELDS.map((name) => ({
    name,
    label: t(`import.column.${name}`),
    required: name === 'name',
  }));
  const questions = <SheetQuestions check={check} fields={fields} />;

  if (add.data?.imported === 0)
    return (
      <Screen
        title={t('import.title')}
        subtitle={teamName}
        footer={<Button label={t('common:done')} onPress={goBack} />}
      >
        <Done title={t('import.applied')} />
        <SheetLeftovers preview={preview} outcome={add.data} />
      </Screen>
    );
  if (add.data)
    return (
      <JoinLinks
        title={t('import.title')}
        heading={t('import.done', { count: add.data.imported })}
        teamName={teamName}
        links={add.data}
      >
        <SheetLeftovers preview={preview} outcome={add.data} />
      </JoinLinks>
    );
  const changesMore = preview?.changes.length > 0 || preview?.posted > 0;
  const footer = (
    <>
      <FormError message={failure && errorMessage(failure)} />
      {preview && (
        <Button
          label={changesMore ? t('import.apply') : t('import.action', { count: preview.imported })}
          disabled={!preview.imported && !changesMore}
          reason={t('import.nobody')}
          busy={add.isPending}
          onPress={() => add.mutate(check.input)}
        />
      )}
      <Button
        variant={preview ? 'quiet' : 'primary'}
        small={Boolean(preview)}
        icon="upload"
        label={t(file ? 'import.chooseAnother' : 'import.choose')}
        busy={check.isPending}
        onPress={check.pickFile}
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
      {preview ? <SheetPreview preview={preview} questions={questions} /> : questions}
      {!preview && !check.asks && <Instructions />}
    </Screen>
  );
}
