import { IMPORT_KINDS, RESULT_KINDS } from '@election-platform/contract/imports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, EncodingChoice, Field, MenuGroup } from '@/components';
import { ElectionPicker } from '@/features/admin/election-picker';
import { useFreshCall, useIsAdmin } from '@/features/admin/frames';
import { StepFrame } from './frame';

const ICONS = {
  stationResults: 'bar-chart-2',
  constituencies: 'map',
  results: 'users',
  stations: 'map-pin',
  districts: 'home',
};

export function FileStep({ job }) {
  const { t } = useTranslation('imports');
  const { target, setTarget, pickFile, inspect, error } = job;
  const { electionId, kind: chosenKind } = target;
  const setup = useFreshCall('getElectionSetup', { electionId }, { enabled: Boolean(electionId) }).data;
  const isAdmin = useIsAdmin();
  const given = useFreshCall('listMyAppointments', { limit: 100 }, { enabled: !isAdmin }).data?.items;
  const tooEarly =
    chosenKind !== 'constituencies' && setup?.counts.constituencies === 0 && !setup.unusedAreas;
  const action = {
    icon: 'upload',
    label: t('file.choose'),
    disabled: !electionId || tooEarly,
    reason: t(electionId ? 'file.constituenciesFirst' : 'file.electionFirst'),
    onPress: pickFile,
  };
  return (
    <StepFrame job={job} instruction={t('file.instruction')} action={action}>
      <EncodingChoice error={error} onChoose={(encoding) => inspect({ encoding })} />
      <ElectionPicker
        label={t('file.election')}
        value={electionId}
        accepts={({ id }) => isAdmin || given?.some((appointment) => appointment.electionId === id)}
        onChange={(id) => setTarget({ ...target, electionId: id })}
      />
      <Field label={t('file.kind')} hint={t('file.formats')}>
        <View role="radiogroup" aria-label={t('file.kind')}>
          <MenuGroup>
            {(setup?.editsElection === false ? RESULT_KINDS : IMPORT_KINDS).map((kind) => (
              <ChoiceRow
                key={kind}
                icon={ICONS[kind]}
                label={t(`kinds.${kind}.label`)}
                hint={t(`kinds.${kind}.hint`)}
                checked={kind === chosenKind}
                onPress={() => setTarget({ ...target, kind })}
              />
            ))}
          </MenuGroup>
        </View>
      </Field>
    </StepFrame>
  );
}
