import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Icon, Text } from '@/components';
import { formatNumber } from '@/lib/format';

const CHECK_LOOKS = {
  passed: { icon: 'check-circle', tone: 'positive' },
  unknown: { icon: 'help-circle', tone: 'muted' },
  flagged: { icon: 'flag', tone: 'attention' },
  failed: { icon: 'x-circle', tone: 'danger' },
};
const ONLY_FLAGS = ['turnout', 'landslide'];

export const sumsOf = (t, votes, spoilt) =>
  `${t('counts:form.sum', { votes: formatNumber(votes) })} · ${t('counts:form.withSpoilt', { ballots: formatNumber(votes + spoilt) })}`;

/** The checks of a sheet whose result is one of `showing`. */
export function SheetChecks({ checks, showing }) {
  const { t } = useTranslation('counts');
  return Object.entries(checks)
    .filter(
      ([check, result]) => showing.includes(result) && (result === 'flagged' || !ONLY_FLAGS.includes(check)),
    )
    .map(([check, result]) => (
      <Fact
        key={check}
        {...CHECK_LOOKS[result]}
        text={t(`checks.${check}.${result}`, { defaultValue: '' })}
      />
    ));
}

/** A sheet's figures. Those that any of the `others` gives differently stand out. */
export function SheetFigures({ ballot, sheet, others = [] }) {
  const { t } = useTranslation('counts');
  const lines = [
    ...ballot.candidates.map(({ id, name }) => ({ key: id, name, read: ({ votes }) => votes[id] })),
    { key: 'spoilt', name: t('spoiltBallots'), read: (each) => each.spoiltBallots, tone: 'muted' },
    { key: 'cast', name: t('ballotsCast'), read: (each) => each.ballotsCast, tone: 'muted' },
  ];
  return (
    <View>
      {lines.map(({ key, name, read, tone }, index) => {
        const figure = read(sheet) ?? null;
        const differs = figure !== null && others.some((other) => (read(other) ?? figure) !== figure);
        return (
          <View
            key={key}
            className={`flex-row items-center gap-3 px-2 py-2 ${index ? 'border-t border-line' : ''} ${differs ? 'bg-danger-fill' : ''}`}
          >
            <Text tone={differs ? 'danger' : tone} className="flex-1">
              {name}
            </Text>
            {differs && <Icon name="alert-circle" size={15} tone="danger" />}
            {figure === null ? (
              <Text tone="muted">{t('blank')}</Text>
            ) : (
              <Text
                variant="strong"
                tone={differs ? 'danger' : 'ink'}
                style={{ fontVariant: ['tabular-nums'] }}
              >
                {formatNumber(figure)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
