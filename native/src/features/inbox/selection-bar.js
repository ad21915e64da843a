import { ACTIONS } from '@election-platform/contract/inbox-rules';
import { LIMITS } from '@election-platform/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Text } from '@/components';
import { useIsCramped } from '@/lib/theme';
import { ActionSheet } from './action-sheet';
import { ACTION_ICONS } from './actions';

/** The actions that at least one selected item allows. */
export function SelectionBar({ office, shown, selected, onSelect, onSent }) {
  const { t } = useTranslation('inbox');
  // Fixed when chosen, since the list refreshes under the open sheet.
  const [chosen, setChosen] = useState(null);
  const cramped = useIsCramped();
  const count = selected.length;
  const everything = shown.slice(0, LIMITS.pageItems).map(({ id }) => id);
  const hasAll = count === everything.length;
  const choices = ACTIONS.filter((action) => action !== 'assign' || office.teams.length).map((action) => ({
    action,
    items: selected.filter(({ blockers }) => !blockers[action]),
  }));
  return (
    <>
      <View className="-my-1 flex-row items-center justify-between gap-2">
        <Text variant="label" role="status" className="shrink">
          {t(count === LIMITS.pageItems ? 'selection.full' : 'selection.count', { count })}
        </Text>
        <Button
          small
          variant="quiet"
          label={t(hasAll ? 'selection.clear' : 'selection.all')}
          onPress={() => onSelect(hasAll ? [] : everything)}
        />
      </View>
      <ChipRow scroll={cramped}>
        {choices
          .filter(({ items }) => items.length > 0)
          .map(({ action, items }) => (
            <Chip
              key={action}
              icon={ACTION_ICONS[action]}
              label={t(`actions.${action}.label`)}
              onPress={() => setChosen({ action, items, skipped: count - items.length })}
            />
          ))}
      </ChipRow>
      {chosen && <ActionSheet {...chosen} office={office} onClose={() => setChosen(null)} onSent={onSent} />}
    </>
  );
}
