import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';

function wordsFor(t, action, { effects, hasAuthor, reopened }) {
  const effect = effects?.[action] ?? action;
  if (effect === 'claim' && !hasAuthor) return t('consequences.supportersDecide');
  const isFinal = ['resolve', 'reject'].includes(effect) && (reopened || !hasAuthor);
  return isFinal ? t('consequences.final') : t(`actions.${effect}.effect`);
}

/** What an action will really do to these items. In a selection that can differ from one to the next. */
export function Consequences({ action, items }) {
  const { t } = useTranslation('inbox');
  const texts = items.map((item) => wordsFor(t, action, item));
  return [...new Set(texts)].map((text) => (
    <Callout
      key={text}
      title={
        items.length === 1
          ? items[0].title
          : t('form.several', { count: texts.filter((each) => each === text).length })
      }
      text={action === 'resolve' ? `${text}\n${t('consequences.credit')}` : text}
    />
  ));
}
