import { SCRIPTS } from '@election-platform/contract/translation-rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  Field,
  FormError,
  goBack,
  MenuGroup,
  Screen,
  Stat,
  StatRow,
  Text,
  toast,
} from '@/components';
import { DownloadRow } from '@/components/download';
import { ADMIN } from '@/features/admin/frames';
import { RejectedRow } from '@/features/sheets/rejected-row';
import { SheetQuestions } from '@/features/sheets/sheet-questions';
import { useSheetCheck } from '@/features/sheets/use-sheet-check';
import { errorMessage } from '@/lib/api';
import { formatNumber } from '@/lib/format';
import { useAction } from '@/lib/query';

function Preview({ imported, unchanged, rejectedCount, rejectedRows }) {
  const { t } = useTranslation('translations', { keyPrefix: 'names' });
  return (
    <>
      <StatRow>
        <Stat label={t('changed')} value={formatNumber(imported)} />
        <Stat label={t('unchanged')} value={formatNumber(unchanged)} />
        <Stat label={t('rejected')} value={formatNumber(rejectedCount)} />
      </StatRow>
      {rejectedRows.map((row) => (
        <RejectedRow key={row.row} {...row} />
      ))}
    </>
  );
}

export function NamesScreen() {
  const { t } = useTranslation('translations', { keyPrefix: 'names' });
  const { electionId } = useLocalSearchParams();
  const [script, setScript] = useState(SCRIPTS[1]);
  const save = useAction('importNames', {
    onSuccess() {
      toast(t('done'));
      goBack();
    },
  });
  const check = useSheetCheck('importNames', { electionId, script }, save.reset);
  const { file, preview } = check;
  const failure = save.error ?? check.failure;
  const options = SCRIPTS.map((value) => ({ value, label: t(`scripts.${value}`) }));
  const fields = ['name', 'spelling'].map((name) => ({ name, label: t(`column.${name}`), required: true }));

  function chooseScript(chosen) {
    setScript(chosen);
    if (file) check.answer({ script: chosen });
  }

  const footer = (
    <>
      <FormError message={failure && errorMessage(failure)} />
      {preview && (
        <Button
          label={t('save')}
          disabled={!preview.imported}
          reason={t('nothing')}
          busy={save.isPending}
          onPress={() => save.mutate(check.input)}
        />
      )}
      <Button
        variant={preview ? 'quiet' : 'primary'}
        small={Boolean(preview)}
        icon="upload"
        label={t('choose')}
        busy={check.isPending}
        onPress={check.pickFile}
      />
    </>
  );
  return (
    <Screen access={ADMIN} title={t('title')} subtitle={file?.name} footer={footer}>
      <Text className="px-1">{t('intro')}</Text>
      <Field label={t('script')}>
        <ChipGroup label={t('script')} options={options} value={script} onChange={chooseScript} />
      </Field>
      <MenuGroup>
        <DownloadRow
          icon="file-text"
          label={t('download')}
          hint={t('hint')}
          call="downloadNames"
          input={{ electionId, script }}
          fileName={`names-${script}.csv`}
        />
      </MenuGroup>
      <SheetQuestions check={check} fields={fields} />
      {preview && <Preview {...preview} />}
    </Screen>
  );
}
