import { IMPORT_KINDS } from '@election-platform/contract/imports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, Field, MenuGroup } from '@/components';
import { ElectionPicker } from '@/features/admin/election-picker';
import { useFreshCall } from '@/features/admin/frames';
import { StepFrame } from './frame';

const ICONS = { constituencies: 'map', results: 'users', stations: 'map-pin', districts: 'home' };

export function FileStep({ job }) {
  const { t } = useTranslation('imports');
  const { target, setTarget, pickFile } = job;
  const { electionId, kind: chosenKind } = target;
  const setup = useFreshCall('getElectionSetup', { electionId }, { enabled: Boolean(electionId) }).data;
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
      <ElectionPicker
        label={t('file.election')}
        value={electionId}
        onChange={(id) => setTarget({ ...target, electionId: id })}
      />
      <Field label={t('file.kind')} hint={t('file.formats')}>
        <View role="radiogroup" aria-label={t('file.kind')}>
          <MenuGroup>
            {IMPORT_KINDS.map((kind) => (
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
