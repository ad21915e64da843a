import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, Input, Section, Stat, StatRow, Text, Toggle } from '@/components';
import { StepFrame } from './frame';
import { RejectedRows } from './report';
import { Warnings } from './warnings';

function blockerOf({ changes, rejectedCount }, { skipRejected, reason }) {
  if (rejectedCount && !skipRejected) return 'rejected';
  if (!changes.added && !changes.updated) return 'nothing';
  return changes.corrected && !reason.trim() ? 'reason' : null;
}

export function CheckStep({ job }) {
  const { t } = useTranslation('imports');
  const [skipRejected, setSkipRejected] = useState(false);
  const [reason, setReason] = useState('');
  const { report, publish } = job;
  const { changes, rejectedCount, examples } = report;
  const blocker = blockerOf(report, { skipRejected, reason });
  const action = {
    label: t('check.publish'),
    disabled: Boolean(blocker),
    reason: blocker && t(`check.blocked.${blocker}`),
    onPress: () => publish({ skipRejected, reason }),
  };

  return (
    <StepFrame job={job} instruction={t('check.instruction')} action={action}>
      <StatRow>
        {['added', 'updated', 'unchanged'].map((name) => (
          <Stat key={name} value={changes[name]} label={t(`check.${name}`)} />
        ))}
      </StatRow>
      {changes.corrected > 0 && (
        <Callout title={t('check.correction', { count: changes.corrected })} text={t('check.correctionText')}>
          <Input
            label={t('admin:reason')}
            value={reason}
            onChangeText={setReason}
            multiline
            maxLength={500}
          />
        </Callout>
      )}
      <Warnings warnings={report.warnings} />
      {rejectedCount > 0 && (
        <Toggle
          label={t('check.skip')}
          hint={t('check.skipHint')}
          value={skipRejected}
          onChange={setSkipRejected}
        />
      )}
      <RejectedRows report={report} />
      {examples.length > 0 && (
        <Section title={t('check.examples', { count: examples.length })}>
          <Card>
            {examples.map((example, index) => (
              <Text key={index}>{example}</Text>
            ))}
          </Card>
        </Section>
      )}
    </StepFrame>
  );
}
