import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Toggle } from '@/components';
import { reportCrash } from '@/lib/crash';
import { dueDates } from './follow-key-dates';
import { reminders } from './reminders';

export function ReminderToggle({ dates, now }) {
  const { t } = useTranslation('guides');
  const { election } = dates;
  const [on, setOn] = useState(false);
  const [refused, setRefused] = useState(false);
  const due = dueDates(dates, now);

  // Dates can move, so reminders that are on follow each fresh reply.
  const follow = useEffectEvent(async () => {
    const areOn = (await reminders.electionIds()).includes(election.id);
    if (areOn) await reminders.set(election, due);
    return areOn;
  });
  useEffect(() => void follow().then(setOn, reportCrash), [dates]);

  async function turn(wanted) {
    const allowed = wanted && (await reminders.allow());
    await reminders.set(election, allowed ? due : []);
    setOn(allowed);
    setRefused(wanted && !allowed);
  }

  if (due.length === 0) return null;
  return (
    <>
      <Toggle
        icon="bell"
        label={t('reminders.label')}
        hint={t('reminders.hint')}
        value={on}
        onChange={(wanted) => turn(wanted).catch(reportCrash)}
      />
      {refused && (
        <Callout tone="attention" text={t('reminders.refused')}>
          <Button small variant="secondary" label={t('common:openSettings')} onPress={() => openSettings()} />
        </Callout>
      )}
    </>
  );
}
