import { useTranslation } from 'react-i18next';
import { ChipGroup, useField } from '@/components';
import { useCall } from '@/lib/query';

export const useSavedReplies = (profileId) => useCall('listSavedReplies', { profileId });

/** Adds a saved reply after whatever is typed in the form's `text`. */
export function SavedReplies({ control, profileId }) {
  const { t } = useTranslation('inbox');
  const { value, onChange } = useField({ control, name: 'text' });
  const replies = useSavedReplies(profileId).data?.items ?? [];
  if (!replies.length) return null;
  return (
    <ChipGroup
      scroll
      label={t('replies.title')}
      options={replies.map(({ title, text }) => ({ value: text, label: title, icon: 'bookmark' }))}
      value={value}
      onChange={(text) =>
        onChange(value.includes(text) ? value : [value.trim(), text].filter(Boolean).join('\n\n'))
      }
    />
  );
}
