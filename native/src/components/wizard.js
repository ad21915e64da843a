import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormError } from './fields/form-error';
import { ProgressBar } from './figures';
import { Screen } from './screen';
import { Text } from './text';

function Progress({ steps, step }) {
  const { t } = useTranslation();
  const total = steps.length ?? steps;
  const position = t('step', { step: step + 1, total });
  if (!Array.isArray(steps)) {
    return (
      <View className="gap-1.5">
        <ProgressBar value={(step + 1) / total} label={position} />
        <Text variant="tag" tone="muted">
          {position}
        </Text>
      </View>
    );
  }
  return (
    <View role="group" aria-label={position} className="flex-row gap-1.5">
      {steps.map((label, index) => (
        <View key={label} className="flex-1 gap-1.5">
          <ProgressBar value={index <= step ? 1 : 0} />
          <Text variant="tag" tone={index === step ? 'positive' : 'muted'} numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `step` counts from 0. */
export function Wizard({ steps, step, instruction, error, footer, children, ...screen }) {
  return (
    <Screen
      {...screen}
      pinned={<Progress steps={steps} step={step} />}
      footer={
        <>
          <FormError message={error} />
          {footer}
        </>
      }
    >
      {instruction ? (
        <View className="rounded-2xl border border-brand-edge bg-brand px-4 py-3">
          <Text variant="strong" tone="onBrand" level={2}>
            {instruction}
          </Text>
        </View>
      ) : null}
      {children}
    </Screen>
  );
}
