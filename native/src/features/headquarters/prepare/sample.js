import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, MenuGroup, NumberField, Row, Sheet, SubmitButton } from '@/components';
import { useCallForm } from '@/lib/form';
import { formatDateTime } from '@/lib/format';
import { useAction } from '@/lib/query';

function DrawSheet({ at, title, replaces, onClose }) {
  const { t } = useTranslation('polling');
  const form = useCallForm('drawSample', { defaultValues: { ...at, size: '' } });
  const draw = useAction('drawSample', { onSuccess: onClose });
  const footer = (
    <SubmitButton
      form={form}
      label={title}
      variant={replaces ? 'danger' : 'primary'}
      onPress={form.submit((input) => draw.mutateAsync(input))}
    />
  );
  return (
    <Sheet open {...{ title, footer, onClose }}>
      {replaces && <Callout tone="attention" text={t('sample.redrawText')} />}
      <NumberField
        control={form.control}
        name="size"
        label={t('sample.size')}
        hint={t('sample.text')}
        autoFocus
      />
    </Sheet>
  );
}

export function Sample({ at, sample }) {
  const { t } = useTranslation('polling');
  const [drawing, setDrawing] = useState(false);
  const title = t(sample ? 'sample.redraw' : 'sample.draw');
  return (
    <>
      <MenuGroup title={t('sample.title')}>
        {sample && (
          <Row
            icon="list"
            label={t('prepare.stations', { count: sample.size })}
            hint={t('sample.drawn', { time: formatDateTime(sample.drawnAt), seed: sample.seed })}
            onPress={() => router.setParams({ view: 'board', sampled: 'true', state: undefined })}
          />
        )}
        <Row
          icon="shuffle"
          label={title}
          hint={!sample && t('sample.text')}
          onPress={() => setDrawing(true)}
        />
      </MenuGroup>
      {drawing && (
        <DrawSheet at={at} title={title} replaces={Boolean(sample)} onClose={() => setDrawing(false)} />
      )}
    </>
  );
}
