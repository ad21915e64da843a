import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { textStyle } from '@/lib/i18n/layout';
import { IconButton } from './button';
import { Icon } from './icon';

const PAUSE = 250;

export function SearchField({ label, onSearch, initial = '', beside, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function change(next) {
    setText(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(next.trim()), next ? PAUSE : 0);
  }

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 justify-center">
        <TextInput
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={change}
          maxLength={200}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          className={`min-h-12 rounded-2xl border border-field-edge bg-card py-2 ps-11 font-normal text-[16px] text-ink placeholder:text-muted web:text-ellipsis web:placeholder-shown:text-ink ${text ? 'pe-11' : 'pe-3'}`}
          style={textStyle(text || label, '', { isInput: true })}
          {...props}
        />
        <View pointerEvents="none" className="absolute start-4">
          <Icon name="search" tone="muted" />
        </View>
        {text ? (
          <IconButton
            icon="x"
            tone="muted"
            label={t('clearSearch')}
            onPress={() => change('')}
            className="absolute end-0.5"
          />
        ) : null}
      </View>
      {beside}
    </View>
  );
}
