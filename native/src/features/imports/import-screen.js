import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { IMPORT_KINDS } from '@election-platform/contract/imports';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Done, Screen, useConfirmExit } from '@/components';
import { CheckStep } from './check-step';
import { ColumnsStep } from './columns-step';
import { FileStep } from './file-step';
import { RejectedRows } from './report';
import { Warnings } from './warnings';
import { useImport } from './use-import';

function DoneStep({ job: { report, target, goTo } }) {
  const { t } = useTranslation('imports');
  const footer = (
    <>
      <Button
        label={t('done.election')}
        onPress={() => router.dismissTo(`/admin/elections/${target.electionId}`)}
      />
      <Button variant="secondary" label={t('done.another')} onPress={() => goTo(0)} />
    </>
  );
  return (
    <Screen title={t('title')} access={EDITOR_ROLES} footer={footer}>
      <Done title={t('done.title')} text={t('summary', report.changes)} />
      <Warnings warnings={report.warnings} />
      <RejectedRows report={report} />
    </Screen>
  );
}

const STEPS = [FileStep, ColumnsStep, CheckStep, DoneStep];

export function ImportScreen() {
  const { electionId, kind } = useLocalSearchParams();
  const job = useImport({ electionId, kind: IMPORT_KINDS.includes(kind) ? kind : IMPORT_KINDS[0] });
  useConfirmExit(job.step === 1 || job.step === 2);
  const Step = STEPS[job.step];
  return <Step job={job} />;
}
