import { audienceOf } from '@election-platform/contract/survey-rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, MenuGroup, Row, Sheet } from '@/components';
import { formatDateTime } from '@/lib/format';

function Audience({ survey }) {
  const { t } = useTranslation('surveys');
  const set = audienceOf(t, survey);
  return (
    <MenuGroup title={t('build.audience')}>
      {set.map((field) => (
        <Row key={field.label} {...field} />
      ))}
      {!set.length && <Row label={t('details.everyone')} />}
    </MenuGroup>
  );
}

/** What a published survey asks, of whom and when, for its owner. */
export function SurveyDetails({ survey }) {
  const { t } = useTranslation('surveys');
  const [open, setOpen] = useState(false);

  function askAgain() {
    setOpen(false);
    router.push(`/surveys/new?from=${survey.id}`);
  }

  const footer = <Button variant="secondary" icon="copy" label={t('details.again')} onPress={askAgain} />;
  return (
    <>
      <IconButton icon="info" label={t('details.title')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('details.title')} footer={footer}>
        <MenuGroup>
          {['opensAt', 'closesAt'].map((time) => (
            <Row key={time} label={t(`build.${time}`)} value={formatDateTime(survey[time])} />
          ))}
        </MenuGroup>
        <Audience survey={survey} />
        <MenuGroup title={t('details.questions')}>
          {survey.questions.map(({ id, kind, text, options }) => (
            <Row key={id} label={text} hint={[t(`kinds.${kind}`), ...options].join(' · ')} />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}
