import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Card, Fact, Photo, Sheet, StatusBadge, Tappable, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { SheetChecks, SheetFigures } from '@/features/duty/count/sheet-parts';
import { formatDateTime } from '@/lib/format';
import { useAction } from '@/lib/query';
import { nameOf } from '../people';

const TONES = { received: 'positive', accepted: 'positive', questioned: 'attention', disputed: 'danger' };
const UPRIGHT = { aspectRatio: 3 / 4 };
const ENLARGED = { ...UPRIGHT, width: 900 };

export const timesOf = (t, { writtenAt, createdAt }) =>
  t('polling:times', { written: formatDateTime(writtenAt), received: formatDateTime(createdAt) });

function SheetPhotos({ photos }) {
  const { t } = useTranslation('counts');
  const [enlarged, setEnlarged] = useState(null);
  return (
    <View className="min-w-[200px] flex-1 gap-2">
      {photos.map(({ url }, index) => (
        <Tappable
          key={url}
          aria-label={t('review.enlarge', { number: index + 1 })}
          onPress={() => setEnlarged(url)}
        >
          <Photo url={url} label={t('photo')} fit="contain" style={UPRIGHT} />
        </Tappable>
      ))}
      <Sheet open={Boolean(enlarged)} title={t('photo')} onClose={() => setEnlarged(null)}>
        <ScrollView horizontal tabIndex={0}>
          <Photo url={enlarged} label={t('photo')} fit="contain" style={ENLARGED} />
        </ScrollView>
      </Sheet>
    </View>
  );
}

function Decision({ count, version, isOpposed }) {
  const { t } = useTranslation('counts');
  const confirm = useConfirm();
  const decide = useAction('decideCount', { onError: showFailure });
  const { standing, isDisputed } = count;
  function button(action, label, { needsReason = true, variant = 'secondary' } = {}) {
    async function press() {
      const asked = {
        title: label,
        text: t('review.reasonText'),
        action: label,
        reason: { label: t('review.reason') },
      };
      const reason = needsReason ? await confirm(asked) : undefined;
      if (reason !== false) decide.mutate({ countId: count.id, action, reason, version });
    }
    return (
      <Button
        small
        className="grow"
        {...{ label, variant }}
        busy={decide.isPending && decide.variables.action === action}
        onPress={press}
      />
    );
  }
  const counts = ['received', 'accepted'].includes(standing);
  const isLive = counts || standing === 'questioned';
  const isChoice = isDisputed || isOpposed;
  return (
    <View className="flex-row flex-wrap gap-2">
      {(isDisputed || !counts) &&
        button('accept', t(isChoice ? 'review.choose' : 'review.accept'), {
          needsReason: isChoice,
          variant: 'primary',
        })}
      {isLive && button('question', t('review.question'))}
      {isLive && button('setAside', t('review.setAside'))}
    </View>
  );
}

/** One count, with the photo of its sheet beside its figures where there is room. `others` are those that it differs from. */
export function CountCard({ ballot, count, photos, others, version }) {
  const { t } = useTranslation('counts');
  const standing = count.isDisputed ? 'disputed' : count.standing;
  const nameOr = (name) => name ?? t('polling:people.unnamed');
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong" level={3} className="shrink">
            {[
              count.booth && t('booth', { number: count.booth }),
              t('versionBy', { number: count.version, name: nameOf(t, count) }),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <StatusBadge tone={TONES[standing]} label={t(`standings.${standing}`, { defaultValue: '…' })} />
        </View>
        <Text variant="caption" tone="muted">
          {timesOf(t, count)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        {photos.length > 0 && <SheetPhotos photos={photos} />}
        <View className="min-w-[200px] flex-1 gap-2">
          {count.isOutside ? (
            <Fact icon="lock" text={t('review.sealed')} />
          ) : (
            <SheetFigures ballot={ballot} sheet={count} others={others} />
          )}
          <SheetChecks checks={count.checks} showing={['failed', 'flagged']} />
          <Fact icon="camera-off" text={!photos.length && !count.isOutside && t('review.noPhoto')} />
          <Fact
            icon="phone-incoming"
            text={count.isEntered && t('enteredBy', { name: nameOr(count.enteredByName) })}
          />
          <Fact icon="check-circle" tone="positive" text={count.isConfirmed && t('review.confirmed')} />
        </View>
      </View>
      {count.decisions.map(({ action, actorName, reason, createdAt }) => (
        <View key={createdAt + action} className="border-s-2 border-line ps-3">
          <Text variant="caption" tone="muted">
            {t(`decided.${action}`, {
              name: nameOr(actorName),
              time: formatDateTime(createdAt),
              defaultValue: '',
            })}
          </Text>
          {reason ? <Text>{reason}</Text> : null}
        </View>
      ))}
      {count.canDecide && <Decision count={count} version={version} isOpposed={others.length > 0} />}
    </Card>
  );
}
