import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Section, Text } from '@/components';
import { formatAge, formatNumber } from '@/lib/format';
import { useCall } from '@/lib/query';
import { answerText } from '../answers-view';
import { nameOf } from '../people';
import { timesOf } from './count-card';

export function Replies({ station: { replies, turnout } }) {
  const { t } = useTranslation('polling');
  return (
    <>
      {replies
        .filter(({ isLatest }) => isLatest)
        .map(({ checklist, answers, problems, ...reply }) => (
          <Section key={reply.id} title={checklist.title}>
            <MenuGroup>
              {checklist.questions.map(({ id, kind, text }) => (
                <Row
                  key={id}
                  label={text}
                  value={id in answers ? answerText(t, kind, answers[id]) : '–'}
                  {...(problems.includes(id) && { icon: 'flag', tone: 'danger', hint: t('states.problem') })}
                />
              ))}
            </MenuGroup>
            <Text
              variant="caption"
              tone="muted"
              className="px-1"
            >{`${nameOf(t, reply)} · ${timesOf(t, reply)}`}</Text>
          </Section>
        ))}
      <MenuGroup title={t('turnout.title')}>
        {turnout.map((reading) => (
          <Row
            key={reading.id}
            label={nameOf(t, reading)}
            hint={timesOf(t, reading)}
            value={formatNumber(reading.voters)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

/** The reports and tasks that name a station. */
export function NamedIn({ teamId, station }) {
  const { t } = useTranslation('polling');
  const input = { teamId, stationId: station.id };
  const reports = useCall('listTeamReports', input).data?.items ?? [];
  const tasks = useCall('listTeamTasks', input).data?.items ?? [];
  const memberId = station.people.find((person) => person.memberId)?.memberId;
  const params = { stationId: station.id, stationName: station.name, ...(memberId && { memberId }) };
  return (
    <>
      <MenuGroup title={t('station.reports')}>
        {reports.map(({ id, type, text, senderName, createdAt }) => (
          <Row
            key={id}
            icon="radio"
            label={text.slice(0, 120)}
            hint={senderName}
            value={formatAge(createdAt)}
            href={`/reports/${id}`}
            {...(type === 'emergency' && { icon: 'alert-triangle', tone: 'danger' })}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('station.tasks')}>
        {tasks.map(({ id, title, assigneeName }) => (
          <Row key={id} icon="check-square" label={title} hint={assigneeName} href={`/tasks/${id}`} />
        ))}
        <Row icon="plus" label={t('station.task')} href={{ pathname: `/teams/${teamId}/assign`, params }} />
      </MenuGroup>
    </>
  );
}
