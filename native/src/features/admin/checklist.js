import { useTranslation } from 'react-i18next';
import { Card, MenuGroup, ProgressBar, Row, Text } from '@/components';
import { formatNumber } from '@/lib/format';

export const importPath = (electionId, kind = 'constituencies') =>
  `/admin/imports?electionId=${electionId}&kind=${kind}`;

/** What an election needs, which once it is past is only its results. An empty part leads to the import that fills it. */
export function electionSteps({ id, status, counts }) {
  const list = `/admin/elections/${id}/constituencies`;
  const imported = (key, kind) => ({
    key,
    count: counts[key],
    href: counts[key] ? list : importPath(id, kind),
  });
  if (status === 'past')
    return [imported('constituencies', 'constituencies'), imported('declared', 'results')];
  return [
    imported('constituencies', 'constituencies'),
    imported('candidates', 'results'),
    imported('stations', 'stations'),
    { key: 'keyDates', count: counts.keyDates, href: `/admin/dates/${id}`, forAdmin: true },
    { key: 'guideParts', count: counts.guideParts, href: `/admin/guides/${id}`, forAdmin: true },
  ];
}

/** Each step has a `key`, an `href`, and a `count` that is above zero once it is done. */
export function Checklist({ title, steps }) {
  const { t } = useTranslation('admin');
  const done = steps.filter((step) => step.count).length;
  const progress = t('checklist.progress', { done, total: steps.length });
  return (
    <>
      <Card>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <ProgressBar value={done / steps.length} label={progress} />
        <Text variant="caption" tone="muted">
          {progress}
        </Text>
      </Card>
      <MenuGroup>
        {steps.map(({ key, count, href, name }) => (
          <Row
            key={key}
            href={href}
            icon={count ? 'check-circle' : 'circle'}
            tone={count ? 'positive' : 'faint'}
            label={t(`checklist.${key}.label`)}
            hint={
              count
                ? t(`checklist.${key}.done`, { count, number: formatNumber(count), name })
                : t(`checklist.${key}.todo`)
            }
          />
        ))}
      </MenuGroup>
    </>
  );
}
