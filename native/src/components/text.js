import { Children } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { textStyle } from '@/lib/i18n/layout';

const VARIANTS = {
  display: 'font-bold text-[30px] leading-[36px]',
  figure: 'font-bold text-[24px] leading-[30px]',
  title: 'font-bold text-[20px] leading-[26px]',
  heading: 'font-bold text-[18px] leading-[24px]',
  strong: 'font-semibold text-[16px] leading-[22px]',
  body: 'font-normal text-[14px] leading-[20px]',
  label: 'font-semibold text-[14px] leading-[20px]',
  caption: 'font-normal text-[12px] leading-[16px]',
  tag: 'font-semibold text-[11px] leading-[16px]',
  overline: 'font-bold text-[11px] uppercase leading-[16px] tracking-[0.8px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  neutral: 'text-muted',
  positive: 'text-positive',
  attention: 'text-attention',
  danger: 'text-danger',
  accent: 'text-accent',
  onBrand: 'text-on-brand',
  onAccent: 'text-on-accent',
};

export function Text({ variant = 'body', tone = 'ink', level, className = '', style, children, ...props }) {
  const words =
    typeof children === 'string'
      ? children
      : Children.toArray(children)
          .filter((child) => typeof child !== 'object')
          .join('');
  const classes = `${VARIANTS[variant]} ${TONES[tone]} ${className}`;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      className={classes}
      // On the web NativeWind pushes classes into a style array, which the React Compiler would then reuse.
      style={StyleSheet.flatten([textStyle(words, classes), style])}
      {...props}
    >
      {children}
    </NativeText>
  );
}
