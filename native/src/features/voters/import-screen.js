import { VOTER_FILE_FIELDS } from '@election-platform/contract/voters';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, FormError, goBack, ProgressBar, Screen, Text, useConfirm } from '@/components';
import { FileColumns } from '@/components/file-columns';
import { SheetQuestions } from '@/features/sheets/sheet-questions';
import { useSheetCheck } from '@/features/sheets/use-sheet-check';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';
import { useSession } from '@/lib/session';
import { ImportReport } from './import-report';

const COLUMNS = { name: 'user', serialNo: 'hash', constituencyCode: 'map-pin' };
const OPTIONAL = Object.keys(VOTER_FILE_FIELDS).filter((name) => !COLUMNS[name]);
const EXAMPLE = [
  Object.keys(VOTER_FILE_FIELDS).join(),
  'Ada Example,001,CODE,101,Town Hall,1 Mill Lane,202 555 0100',
];

function Instructions() {
  const { t } = useTranslation('voters');
  const columns = [
    ...Object.entries(COLUMNS).map(([label, icon]) => ({ icon, label, hint: t(`import.column.${label}`) })),
    { icon: 'home', label: OPTIONAL.join(', '), hint: t('import.column.others') },
  ];
  return (
    <>
      <FileColumns intro={t('import.intro')} columns={columns} example={EXAMPLE} fileName="voters.csv" />
      <Callout text={t('import.private')} />
    </>
  );
}

export function VoterImportScreen() {
  const { t } = useTranslation('voters');
  const { user } = useSession();
  const { ownerId } = useLocalSearchParams();
  const confirm = useConfirm();
  const [answers, setAnswers] = useState({});
  const [sent, setSent] = useState(0);
  const store = useAction('importVoters', { onProgress: setSent });
  const check = useSheetCheck('importVoters', { ownerId }, () => {
    store.reset();
    setAnswers({});
  });
  const { preview } = check;
  const outcome = store.error?.code === 'voter_rows_rejected' ? store.error.body : store.data;
  const failure = check.failure ?? (!outcome && store.error);
  const isOwner = ownerId ? ownerId === user?.id : user?.roles.includes('candidate');
  const fields = Object.entries(VOTER_FILE_FIELDS).map(([name, { required }]) => ({
    name,
    required,
    label: t(name),
  }));

  const { all, ...byRow } = answers;
  const answered = all ? preview?.namesInDoubt : Object.keys(byRow).length;
  const count = preview && preview.imported + answered;

  async function askAndStore() {
    const question = {
      title: t('import.replaceTitle'),
      text: t('import.replaceText'),
      action: t('import.replace'),
    };
    if (Object.values(answers).includes('another_person') && !(await confirm({ danger: true, ...question })))
      return;
    store.mutate({ ...check.input, nameChanges: JSON.stringify(byRow), otherNameChanges: all });
  }

  const isSending = check.isPending || store.isPending;
  const footer = (
    <>
      <FormError message={failure && errorMessage(failure)} />
      {isSending && <ProgressBar value={store.isPending ? sent : check.sent} label={t('import.sending')} />}
      {outcome && <Button label={t('import.seeList')} onPress={() => goBack()} />}
      {preview && !outcome && (
        <Button
          label={t('import.action', { count })}
          disabled={count === preview.changes.unchanged}
          reason={t('import.nothing')}
          busy={store.isPending}
          onPress={askAndStore}
        />
      )}
      {!store.isPending && (
        <Button
          icon="upload"
          variant={preview || check.asks ? 'quiet' : 'primary'}
          small={Boolean(preview)}
          label={t(check.file ? 'import.another' : 'import.choose')}
          busy={check.isPending}
          onPress={check.pickFile}
        />
      )}
    </>
  );
  const questions = <SheetQuestions check={check} fields={fields} />;
  return (
    <Screen
      title={t('import.title')}
      subtitle={check.file?.name}
      access="user"
      scroll={!preview}
      footer={footer}
    >
      {outcome && (
        <ImportReport
          report={outcome}
          heading={<Callout tone="positive" title={t('import.imported', { count: outcome.imported })} />}
        />
      )}
      {preview && !outcome && (
        <ImportReport
          report={preview}
          heading={<Text className="px-1">{t('import.notYet')}</Text>}
          answers={isOwner ? answers : null}
          onAnswer={setAnswers}
        >
          {questions}
        </ImportReport>
      )}
      {!preview && (check.asks ? questions : <Instructions />)}
    </Screen>
  );
}
