import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, PickerBox, useField } from '@/components';
import { useCall } from '@/lib/query';
import { StationSheet } from './station-sheet';
import { useDuties } from './use-duties';

/** Sets a form's `stationId`, in a team that works at an election. `known` is the `{ id, name }` that it starts with. */
export function StationField({ control, teamId, electionId, known, required, hint }) {
  const { t } = useTranslation('polling');
  const { value, onChange, error } = useField({ control, name: 'stationId' });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  const nearby = (useDuties().data?.items ?? []).flatMap((duty) =>
    duty.teamId === teamId ? duty.stations : [],
  );
  const deployments = useCall('listDeployments', { teamId }, { enabled: !nearby.length }).data?.items;
  if (!value && !nearby.length && !deployments?.length) return null;

  function pick(station) {
    setOpen(false);
    setPicked(station);
    onChange(station?.id ?? null);
  }
  const label = t('teams:station');
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={value && ([picked, known, ...nearby].find((station) => station?.id === value)?.name ?? label)}
        placeholder={t('picker.none')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <StationSheet
        {...{ teamId, electionId, nearby, open }}
        selected={value}
        onClose={() => setOpen(false)}
        onPick={pick}
        footer={
          !required && <Button variant="secondary" label={t('picker.none')} onPress={() => pick(null)} />
        }
      />
    </Field>
  );
}
