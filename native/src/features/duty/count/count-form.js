import { hasFault, validVotes } from '@election-platform/contract/count-rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Callout,
  Card,
  Gallery,
  IconButton,
  Photo,
  PhotosField,
  Text,
  toast,
  useConfirm,
  Wizard,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { StationField } from '@/features/station-picker/station-field';
import { useDraft } from '@/lib/drafts';
import { formatNumber } from '@/lib/format';
import { usePickPhotos } from '@/lib/photos/interrupted';
import { RehearsalMark } from '../marks';
import { sendFrom } from '../use-post';
import { countAsText } from './as-text';
import { BoothField, FiguresStep } from './figures-step';
import { SheetChecks, SheetFigures, sumsOf } from './sheet-parts';
import { STEPS, useCountForm, useTypedSheet } from './use-count-form';

const DOUBLE_TAP_MS = 500;

function PhotoActions({ form, photos, onDone }) {
  const { t } = useTranslation('counts');
  const pickPhotos = usePickPhotos();
  if (photos.length) return <Button label={t('form.toFigures')} onPress={onDone} />;
  const take = () =>
    pickPhotos({ source: 'camera', limit: 1 }).then((taken) => form.setValue('photos', taken), showFailure);
  return (
    <>
      <Button icon="camera" label={t('form.take')} onPress={take} />
      <Button small variant="quiet" label={t('form.noPhoto')} onPress={onDone} />
    </>
  );
}

function RunningSum({ form, post, ballot, onDone }) {
  const { t } = useTranslation('counts');
  const { sheet } = useTypedSheet(form, post.station, ballot);
  const votes = validVotes(sheet);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading">{t('form.sum', { votes: formatNumber(votes) })}</Text>
        <Text variant="caption" tone="muted">
          {t('form.withSpoilt', { ballots: formatNumber(votes + sheet.spoiltBallots) })}
        </Text>
      </View>
      <Button className="flex-1" label={t('form.toReview')} onPress={onDone} />
    </View>
  );
}

function ReviewStep({ form, post, ballot, photos, electionId }) {
  const { t } = useTranslation('counts');
  const { station, teamId } = post;
  const { sheet, checks } = useTypedSheet(form, station, ballot);
  const faults = Object.keys(checks).filter((check) => checks[check] === 'failed');
  return (
    <>
      {hasFault(checks) && (
        <Callout
          tone="danger"
          role="alert"
          title={faults.map((check) => t(`checks.${check}.failed`)).join('\n')}
          text={t('form.faultText')}
        />
      )}
      <Card>
        <Text variant="label" className="px-2">
          {sumsOf(t, validVotes(sheet), sheet.spoiltBallots)}
        </Text>
        <SheetFigures ballot={ballot} sheet={sheet} />
        <SheetChecks checks={checks} showing={['passed', 'flagged', 'unknown']} />
        <Gallery urls={photos.map(({ uri }) => uri)} />
      </Card>
      <BoothField control={form.control} booths={station.booths} />
      <StationField
        control={form.control}
        {...{ teamId, electionId }}
        known={station}
        hint={t('form.changeStation')}
        required
      />
    </>
  );
}

function ReviewActions({ form, post, ballot, onCorrect, onSend }) {
  const { t } = useTranslation('counts');
  const { checks } = useTypedSheet(form, post.station, ballot);
  // These buttons appear under the finger that pressed Review, and a double tap must not skip it.
  const [disabled, setDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDisabled(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const sending = { disabled, busy: form.submitting, onPress: onSend };
  if (!hasFault(checks)) return <Button icon="send" label={t('form.send')} {...sending} />;
  return (
    <>
      <Button label={t('form.correct')} onPress={onCorrect} />
      <Button variant="secondary" label={t('form.sendAnyway')} {...sending} />
    </>
  );
}

function Steps({ post, ballot, member, electionId, drafts, onSent, ...start }) {
  const { t } = useTranslation('counts');
  const confirm = useConfirm();
  const { station } = post;
  const { form, step, photos, goTo, startAgain } = useCountForm({
    station,
    ballot,
    drafts,
    skipsPhoto: Boolean(member),
    ...start,
  });
  const parts = { form, post, ballot, photos, electionId };
  const toFigures = () => goTo('figures');
  const toReview = form.submit(() => goTo('review'));
  const send = form.submit(async (input) => {
    const options = { photos, draft: drafts, summary: countAsText(t, post, ballot, input) };
    const { queued } = await sendFrom(post, 'sendCount', { ...input, memberId: member?.id }, options);
    toast(t(queued ? 'form.saved' : 'form.sent'));
    onSent(input.stationId);
  });
  async function askToStartAgain() {
    if (
      await confirm({
        title: t('form.discard'),
        text: t('form.discardText'),
        action: t('form.discard'),
        danger: true,
      })
    )
      startAgain();
  }

  const { body, ...screen } = {
    photo: {
      instruction: t('form.photoInstruction'),
      footer: <PhotoActions {...parts} onDone={toFigures} />,
      body: (
        <>
          <BoothField control={form.control} booths={station.booths} />
          {photos.length > 0 && <Photo url={photos.at(-1).uri} label={t('photo')} fit="contain" />}
          <PhotosField control={form.control} name="photos" label={t('photo')} />
        </>
      ),
    },
    figures: {
      footer: <RunningSum {...parts} onDone={toReview} />,
      body: <FiguresStep {...parts} onDone={toReview} />,
    },
    review: {
      instruction: t('form.reviewInstruction'),
      footer: <ReviewActions {...parts} onCorrect={toFigures} onSend={send} />,
      body: <ReviewStep {...parts} />,
    },
  }[step];
  const place = STEPS.indexOf(step);
  return (
    <Wizard
      key={step}
      access="user"
      title={station.name}
      subtitle={[
        post.rehearsalId && t('polling:rehearsal.title'),
        ballot.name,
        member && t('form.forMember', { name: member.name }),
      ]
        .filter(Boolean)
        .join(' · ')}
      actions={<IconButton icon="rotate-ccw" label={t('form.discard')} onPress={askToStartAgain} />}
      steps={STEPS.map((name) => t(`form.steps.${name}`))}
      step={place}
      onBack={place ? () => goTo(STEPS[place - 1]) : undefined}
      error={form.formError}
      {...screen}
    >
      {post.rehearsalId && <RehearsalMark />}
      {body}
    </Wizard>
  );
}

/** Photo, figures and review of one sheet. A lead who takes it down for somebody gives that `member`. */
export function CountForm(props) {
  const { post, ballot, member, booth } = props;
  const drafts = useDraft(
    ['count', post.rehearsalId ?? post.teamId, post.station.id, ballot.id, booth, member?.id].join('-'),
  );
  return drafts.ready && <Steps {...props} drafts={drafts} />;
}
