import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormError, QueryState, Screen, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { errorMessage } from '@/lib/api';
import { useAction, useCall } from '@/lib/query';
import { EmergencyState } from './emergency-state';
import { ReportBody } from './report-body';
import { ReportThread } from './report-thread';
import { UnsentReport } from './unsent-report';
import { useUnsentReports } from './use-unsent-reports';

function Answer({ report }) {
  const { t } = useTranslation('reports');
  const { mayTake, escalatesTo: name } = report.viewer;
  const onError = (error) => !error.offline && showFailure(error);
  const action = useAction(mayTake ? 'takeEmergency' : 'escalateReport', {
    onError,
    onSuccess: () => mayTake || toast(t('detail.escalated', { name })),
  });
  const look = mayTake
    ? { variant: 'danger', icon: 'user-check', label: t('emergency.take') }
    : { variant: 'secondary', icon: 'arrow-up', label: t('detail.escalate', { name }) };
  const confirm = useConfirm();

  // Escalate takes the place of "I'm handling this", where the second half of a double tap lands.
  async function press() {
    const question = {
      title: t('detail.escalateTitle'),
      text: t('detail.escalateText', { name }),
      action: t('detail.escalateAction'),
    };
    if (mayTake || (await confirm(question))) action.mutate({ reportId: report.id });
  }

  return (
    <>
      <FormError message={action.error?.offline && errorMessage(action.error)} />
      <Button {...look} busy={action.isPending} onPress={press} />
    </>
  );
}

/** Marks a report read once it is on the screen, and again when something new has been said about it. */
function useReceipt(report) {
  const { mutate } = useAction('markReportRead');
  const reportId = useIsFocused() && report?.id;
  const eventCount = report?.events.length;
  useEffect(() => {
    if (reportId) mutate({ reportId });
  }, [mutate, reportId, eventCount]);
}

export function ReportScreen() {
  const { t } = useTranslation('reports');
  const { reportId } = useLocalSearchParams();
  const [unsent] = useUnsentReports({ id: reportId });
  const query = useCall('getReport', { reportId }, { enabled: !unsent });
  const report = query.data;
  useReceipt(report);

  const isEmergency = (unsent?.input ?? report)?.type === 'emergency';
  const mayAnswer = report?.viewer.mayTake || report?.viewer.escalatesTo;
  return (
    <Screen
      title={t(isEmergency ? 'types.emergency.name' : 'one')}
      access="user"
      onRefresh={unsent ? undefined : query.refetch}
      footer={mayAnswer && <Answer key={report.viewer.mayTake} report={report} />}
    >
      {unsent ? (
        <UnsentReport item={unsent} />
      ) : (
        <QueryState query={query}>
          {() => (
            <>
              {isEmergency && <EmergencyState report={report} />}
              <ReportBody report={report} />
              <ReportThread report={report} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
