import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Hero, Icon, MenuGroup, Row, Tappable, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { placeOf } from '@/features/station-picker/station-sheet';
import { formatDay } from '@/lib/format';
import { currentPosition } from '@/lib/location';
import { SentBadge } from './marks';
import { TurnoutSheet } from './turnout-sheet';
import { daysLeft, hrefAt, sendFrom } from './use-post';
import { useSteps } from './use-steps';

function useArrival(post) {
  const { t } = useTranslation('polling');
  const confirm = useConfirm();
  async function arrive(withPosition) {
    const early = {
      title: t('duty.earlyTitle'),
      text: t('duty.early', { day: formatDay(post.duty.election.date) }),
      action: t('duty.arrive'),
    };
    if (!post.rehearsalId && daysLeft(post.duty) > 0 && !(await confirm(early))) return;
    await sendFrom(post, 'reportArrival', {});
    // Indoors a fix may never come, so it follows the arrival and nothing waits for it.
    if (withPosition)
      currentPosition()
        .then((position) => position && sendFrom(post, 'reportArrival', position))
        .catch(showFailure);
  }
  return useMutation({ mutationFn: arrive, onError: showFailure });
}

function DistanceChoice({ checked, onChange }) {
  const { t } = useTranslation('polling');
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon name={checked ? 'check-square' : 'square'} size={22} tone={checked ? 'accent' : 'onBrand'} />
      <View className="flex-1">
        <Text variant="label" tone="onBrand">
          {t('duty.shareDistance')}
        </Text>
        <Text variant="caption" tone="onBrand">
          {t('duty.shareDistanceHint')}
        </Text>
      </View>
    </Tappable>
  );
}

/** The station with its next step, then `children`, then every step. A `brief` one links to those instead. */
export function PostCard({ post, brief, children }) {
  const { t } = useTranslation('polling');
  const { steps, next } = useSteps(post);
  const [withPosition, setWithPosition] = useState(false);
  const [askingTurnout, setAskingTurnout] = useState(false);
  const arrival = useArrival(post);
  const actions = { arrive: () => arrival.mutate(withPosition), turnout: () => setAskingTurnout(true) };
  const targetOf = ({ key, href, status }) =>
    key === 'arrive' && status ? {} : { href, onPress: actions[key] };
  const { station, duty } = post;
  const isArriving = next?.key === 'arrive';
  const isDue = Boolean(next) && !(brief && isArriving && daysLeft(duty) > 0);
  const unsettled = steps.filter(({ status }) => status && status !== 'received');

  return (
    <>
      <Hero
        overline={`${t('duty.title')} · ${formatDay(duty.election.date)}`}
        title={station.name}
        text={placeOf(station)}
      >
        <View className="mt-3 gap-3">
          <View aria-hidden className="flex-row gap-1">
            {steps.map(({ key, status }) => (
              <View
                key={key}
                className={`h-1.5 flex-1 rounded-full ${status ? 'bg-accent' : 'bg-white/25'}`}
              />
            ))}
          </View>
          {isDue && isArriving && <DistanceChoice checked={withPosition} onChange={setWithPosition} />}
          {isDue && (
            <Button
              key={next.key}
              variant="accent"
              icon={next.icon}
              label={isArriving ? t('duty.arrive') : t('duty.next', { step: next.label })}
              busy={arrival.isPending && isArriving}
              {...targetOf(next)}
            />
          )}
          {steps.every(({ status }) => status) && (
            <Text variant="label" tone="accent">
              {t('duty.finished')}
            </Text>
          )}
          {brief && <Button small variant="outlined" label={t('duty.open')} href={hrefAt(post, 'duty')} />}
        </View>
      </Hero>
      {children}
      <MenuGroup>
        {(brief ? unsettled : steps).map((step) => (
          <Row
            key={step.key}
            icon={step.icon}
            label={step.label}
            hint={step.hint}
            right={step.status && <SentBadge status={step.status} />}
            {...targetOf(step)}
          />
        ))}
      </MenuGroup>
      {askingTurnout && <TurnoutSheet post={post} onClose={() => setAskingTurnout(false)} />}
    </>
  );
}
