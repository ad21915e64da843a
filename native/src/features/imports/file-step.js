import { IMPORT_KINDS } from '@election-platform/contract/imports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, Field, MenuGroup } from '@/components';
import { ElectionPicker } from '@/features/admin/election-picker';
import { StepFrame } from './frame';

const ICONS = { constituencies: 'map', results: 'users', stations: 'map-pin' };

export function FileStep({ job }) {
  const { t } = useTranslation('imports');
  const { target, setTarget, pickFile } = job;
  const action = {
    icon: 'upload',
    label: t('file.choose'),
    disabled: !target.electionId,
    reason: t('file.electionFirst'),
    onPress: pickFile,
  };
  return (
    <StepFrame job={job} instruction={t('file.instruction')} action={action}>
      <ElectionPicker
        label={t('file.election')}
        value={target.electionId}
        onChange={(electionId) => setTarget({ ...target, electionId })}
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
                checked={kind === target.kind}
                onPress={() => setTarget({ ...target, kind })}
              />
            ))}
          </MenuGroup>
        </View>
      </Field>
    </StepFrame>
  );
}
