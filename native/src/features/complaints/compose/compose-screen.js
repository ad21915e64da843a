import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  goBack,
  Loading,
  PhotosField,
  Screen,
  SubmitButton,
  useConfirm,
  Wizard,
} from '@/components';
import { AreaField } from '@/features/areas/area-field';
import { NamelessSuspension, SuspendedScreen } from '@/features/moderation/suspension';
import { useDraft } from '@/lib/drafts';
import { useSession } from '@/lib/session';
import { PlaceFields, ProblemFields } from './fields';
import { ReviewStep, Signature } from './review-step';
import { STEPS, useComposer } from './use-composer';

const BLANK = {
  title: '',
  body: '',
  category: null,
  place: '',
  lat: null,
  lng: null,
  photos: [],
  hideName: false,
};

function ResumedDraft({ onDiscard }) {
  const { t } = useTranslation('complaints');
  const confirm = useConfirm();
  async function discard() {
    const question = {
      title: t('draft.discardTitle'),
      text: t('draft.discardText'),
      action: t('draft.discard'),
    };
    if (await confirm({ ...question, icon: 'trash-2', danger: true })) onDiscard();
  }
  return (
    <Callout title={t('draft.resumed')}>
      <Button
        small
        variant="secondary"
        className="self-start"
        label={t('draft.startAgain')}
        onPress={discard}
      />
    </Callout>
  );
}

function PlaceStep({ form: { control, setValue } }) {
  const { t } = useTranslation('complaints');
  const [id, name] = useWatch({ control, name: ['constituencyId', 'constituencyName'] });
  return (
    <>
      <AreaField
        control={control}
        name="constituencyId"
        label={t('fields.constituency')}
        known={[{ id, name }]}
        onPick={(area) => setValue('constituencyName', area.name)}
      />
      <PlaceFields control={control} area={{ id, name }} />
      <PhotosField control={control} name="photos" label={t('fields.photos')} hint={t('fields.photosHint')} />
    </>
  );
}

function Composer({ user, draft, drafts, onDiscard }) {
  const { t } = useTranslation('complaints');
  const { constituencyId, constituencyName } = user;
  const { form, step, setStep, next, send } = useComposer(
    { ...BLANK, constituencyId, constituencyName, ...draft },
    drafts,
  );
  const { name } = STEPS[step];
  return (
    <Wizard
      key={name}
      title={t('compose.title')}
      steps={STEPS.map((each) => t(`compose.steps.${each.name}`))}
      step={step}
      instruction={t(`compose.instructions.${name}`)}
      onBack={() => (step ? setStep(step - 1) : goBack())}
      error={name === 'review' && form.formError}
      footer={
        name === 'review' ? (
          <>
            <Button icon="send" label={t('compose.send')} busy={form.submitting} onPress={send} />
            <Signature control={form.control} user={user} />
          </>
        ) : (
          <SubmitButton label={t(`compose.next.${name}`)} onPress={next} />
        )
      }
    >
      {name === 'problem' && <NamelessSuspension />}
      {name === 'problem' && draft && <ResumedDraft onDiscard={onDiscard} />}
      {name === 'problem' && <ProblemFields control={form.control} />}
      {name === 'place' && <PlaceStep form={form} />}
      {name === 'review' && <ReviewStep control={form.control} user={user} onEdit={setStep} />}
    </Wizard>
  );
}

export function ComposeScreen() {
  const { t } = useTranslation('complaints');
  const { user } = useSession();
  const { ready, draft, ...drafts } = useDraft('complaint');
  const [discarded, setDiscarded] = useState(false);

  function discard() {
    drafts.clear();
    setDiscarded(true);
  }

  if (!user || !ready) {
    return (
      <Screen title={t('compose.title')} access="user">
        <Loading />
      </Screen>
    );
  }
  if (user.suspended) return <SuspendedScreen title={t('compose.title')} />;
  const resumed = discarded ? null : draft;
  return (
    <Composer
      key={`${user.id}/${discarded}`}
      user={user}
      draft={resumed}
      drafts={drafts}
      onDiscard={discard}
    />
  );
}
