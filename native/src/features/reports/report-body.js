import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Gallery, MenuGroup, Row, Section, Text, toast } from '@/components';
import { PendingPhotos } from '@/features/outbox/pending-photos';
import { formatDateTime } from '@/lib/format';
import { copyText, dial, openInMaps } from '@/lib/share';
import { ReportMap } from './report-map';
import { TypeBadge } from './report-row';

function Time({ label, value }) {
  return (
    <View className="min-w-[120px] flex-1">
      <Text variant="tag" tone="muted">
        {label}
      </Text>
      <Text variant="caption">{formatDateTime(value)}</Text>
    </View>
  );
}

function Place({ report }) {
  const { t } = useTranslation('reports');
  const reports = useMemo(() => [report], [report]);
  const coordinates = `${report.lat.toFixed(5)}, ${report.lng.toFixed(5)}`;
  const copy = () => copyText(coordinates).then(() => toast(t('detail.copied')));
  return (
    <Section title={t('detail.place')}>
      <ReportMap label={t('detail.place')} height={220} reports={reports} />
      <MenuGroup>
        <Row
          icon="navigation"
          label={t('stations:openInMaps')}
          onPress={() => openInMaps({ lat: report.lat, lng: report.lng, name: t('one') })}
        />
        <Row icon="copy" label={coordinates} hint={t('detail.copy')} onPress={copy} />
      </MenuGroup>
    </Section>
  );
}

export function ReportBody({ report }) {
  const { t } = useTranslation('reports');
  const name = report.senderName ?? t('formerUser');
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center gap-3">
          <Avatar name={name} size={40} />
          <View className="min-w-[110px] shrink grow basis-0">
            <Text variant="label">{name}</Text>
            {report.areaName ? (
              <Text variant="caption" tone="muted">
                {report.areaName}
              </Text>
            ) : null}
          </View>
          <View>
            <TypeBadge type={report.type} />
          </View>
        </View>
        <Text selectable variant={report.type === 'emergency' ? 'strong' : 'body'}>
          {report.text}
        </Text>
        {report.photoUrls.length > 0 && <Gallery urls={report.photoUrls} />}
        <View className="flex-row flex-wrap gap-2 border-t border-line pt-3">
          <Time label={t('detail.written')} value={report.writtenAt} />
          <Time label={t('detail.received')} value={report.createdAt} />
        </View>
      </Card>
      <PendingPhotos recordId={report.id} />
      <MenuGroup>
        {report.senderPhone && !report.viewer.isSender && (
          <Row
            icon="phone"
            label={t('call', { name })}
            hint={report.senderPhone}
            onPress={() => dial(report.senderPhone)}
          />
        )}
        {report.stationName && <Row icon="archive" label={report.stationName} hint={t('teams:station')} />}
        {report.taskId && (
          <Row
            icon="check-square"
            label={report.taskTitle}
            hint={t('detail.task')}
            href={`/tasks/${report.taskId}`}
          />
        )}
        {report.gigId && <Row icon="briefcase" label={t('detail.gig')} href={`/gigs/${report.gigId}`} />}
      </MenuGroup>
      {report.lat !== null && <Place report={report} />}
    </>
  );
}
