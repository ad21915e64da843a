import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { ChoiceField, MenuGroup, Photo, Text, TYPED_OVER, useField } from '@/components';

const SYMBOL = 40;

function PartySymbol({ symbolUrl, colour }) {
  const edge = { borderRadius: 10, backgroundColor: colour };
  if (symbolUrl) return <Photo small url={symbolUrl} size={SYMBOL} fit="contain" style={edge} />;
  return <View style={{ ...edge, width: 8, height: SYMBOL }} />;
}

function FigureRow({ control, name, label, hint, candidate, inputs, ...input }) {
  const { attach, value, onChange, onBlur, error } = useField({ control, name });
  return (
    <View className="flex-row items-center gap-3 px-3 py-2">
      {candidate && <PartySymbol {...candidate} />}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {error || hint ? (
          <Text variant="caption" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'muted'}>
            {error || hint}
          </Text>
        ) : null}
      </View>
      <TextInput
        ref={(element) => {
          attach(element);
          inputs.set(name, element);
        }}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        inputMode="numeric"
        enterKeyHint="next"
        blurOnSubmit={false}
        {...TYPED_OVER}
        autoComplete="off"
        maxLength={7}
        maxFontSizeMultiplier={1.3}
        className={`min-h-14 w-28 rounded-xl border bg-page px-2 font-bold text-[24px] text-ink ${error ? 'border-danger' : 'border-field-edge'}`}
        style={{ textAlign: 'center' }}
        {...input}
      />
    </View>
  );
}

/** The keypad's own key moves down the sheet, so a thumb never leaves it. */
export function FiguresStep({ form: { control, getValues }, ballot, onDone }) {
  const { t } = useTranslation('counts');
  const votes = ballot.candidates.map((candidate) => ({
    name: `votes.${candidate.id}`,
    label: candidate.name,
    hint: candidate.party,
    candidate,
  }));
  const others = [
    { name: 'spoiltBallots', label: t('spoiltBallots') },
    { name: 'ballotsCast', label: t('ballotsCast'), hint: t('form.ifGiven') },
  ];
  const fields = [...votes, ...others];
  const [firstBlank] = useState(() => fields.find(({ name }) => !getValues(name))?.name);
  // The form's own `setFocus` waits for a timer, and a quick digit would land on the line above.
  const [inputs] = useState(() => new Map());
  function rowOf(field) {
    const after = fields[fields.indexOf(field) + 1];
    return (
      <FigureRow
        key={field.name}
        {...{ control, inputs }}
        {...field}
        autoFocus={field.name === firstBlank}
        onSubmitEditing={after ? () => inputs.get(after.name).focus() : onDone}
      />
    );
  }
  return (
    <>
      <MenuGroup>{votes.map(rowOf)}</MenuGroup>
      <MenuGroup>{others.map(rowOf)}</MenuGroup>
    </>
  );
}

export function BoothField({ control, booths }) {
  const { t } = useTranslation('counts');
  if (!(booths > 1)) return null;
  const options = Array.from({ length: booths + 1 }, (_, number) => ({
    value: number,
    label: number ? t('booth', { number }) : t('wholeStation'),
  }));
  return <ChoiceField control={control} name="booth" label={t('form.sheetFor')} options={options} />;
}
