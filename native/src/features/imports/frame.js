import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Text, Wizard } from '@/components';
import { errorMessage } from '@/lib/api';

const STEPS = ['file', 'columns', 'check'];

/** One step of the import, whose button takes `action`'s props and shows how far its work has come. */
export function StepFrame({ job, instruction, action, children }) {
  const { t } = useTranslation('imports');
  const { step, busy, error, progress, isUploading, file, goTo } = job;
  const doing = t(isUploading ? 'working.upload' : `working.${STEPS[step]}`);
  const footer = (
    <>
      {busy && (
        <>
          <ProgressBar value={progress} label={doing} />
          <Text variant="caption" tone="muted" role="status">
            {doing}
          </Text>
        </>
      )}
      <Button busy={busy} {...action} />
    </>
  );
  return (
    <Wizard
      title={t('title')}
      subtitle={step ? file.name : undefined}
      access={EDITOR_ROLES}
      steps={STEPS.map((name) => t(`steps.${name}`))}
      step={step}
      wide
      instruction={instruction}
      onBack={step && !busy ? () => goTo(step - 1) : undefined}
      error={
        error?.code === 'not_unicode'
          ? null
          : error && (Object.values(error.fields ?? {})[0] ?? errorMessage(error))
      }
      footer={footer}
    >
      {children}
    </Wizard>
  );
}
