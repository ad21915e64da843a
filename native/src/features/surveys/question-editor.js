import { hasOptions, MOST_QUESTIONS, QUESTION_KINDS } from '@election-platform/contract/survey-rules';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceField, IconButton, Text, TextField, useConfirm } from '@/components';
import { BLANK_QUESTION } from './form-values';

function QuestionFields({ control, name, kinds, More }) {
  const { t } = useTranslation('surveys');
  const kind = useWatch({ control, name: `${name}.kind` });
  return (
    <>
      <TextField control={control} name={`${name}.text`} label={t('build.question')} maxLength={300} />
      <ChoiceField control={control} name={`${name}.kind`} label={t('build.kind')} options={kinds} />
      {hasOptions({ kind }) && (
        <TextField
          control={control}
          name={`${name}.options`}
          label={t('build.options')}
          hint={t('build.optionsHint')}
          multiline
        />
      )}
      {More && <More control={control} name={name} kind={kind} />}
    </>
  );
}

/** `addedKinds` are `{ value, label }` beyond a survey's own, and `More` draws further fields of a question. */
export function QuestionEditor({ control, getValues, addedKinds = [], blank = BLANK_QUESTION, More }) {
  const { t } = useTranslation('surveys');
  const confirm = useConfirm();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'questions', keyName: 'key' });
  const kinds = [...addedKinds, ...QUESTION_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))];

  async function askToRemove(index) {
    const { text, options } = getValues(`questions.${index}`);
    const question = {
      title: t('removing.title', { number: index + 1 }),
      text,
      action: t('removing.action'),
      danger: true,
    };
    if (!(text || options) || (await confirm(question))) remove(index);
  }

  return (
    <>
      {fields.map(({ key }, index) => (
        <View key={key} className="gap-3 border-t border-line pt-1">
          <View className="flex-row items-center">
            <Text variant="heading" level={2} className="flex-1">
              {t('build.numbered', { number: index + 1 })}
            </Text>
            <IconButton
              icon="arrow-up"
              label={t('build.moveUp', { number: index + 1 })}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="trash-2"
              label={t('build.remove', { number: index + 1 })}
              disabled={fields.length === 1}
              onPress={() => askToRemove(index)}
            />
          </View>
          <QuestionFields control={control} name={`questions.${index}`} kinds={kinds} More={More} />
        </View>
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('build.add')}
        disabled={fields.length >= MOST_QUESTIONS}
        reason={t('build.full', { most: MOST_QUESTIONS })}
        onPress={() => append(blank)}
      />
    </>
  );
}
