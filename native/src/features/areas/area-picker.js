import { shownCode } from '@election-platform/contract/ballot-rules';
import { useTranslation } from 'react-i18next';
import { Button, SearchSheet } from '@/components';

/** `onPick` gets an area, or null for "Not listed yet". `selected` is an id or a list of them. `setId` keeps to one election's areas. */
export function AreaPicker({ open, onClose, onPick, title, selected, multiple, allowNone, setId }) {
  const { t } = useTranslation();
  function pick(area) {
    if (!multiple) onClose();
    onPick(area);
  }
  const footer = multiple ? (
    <Button label={t('done')} onPress={onClose} />
  ) : (
    allowNone && <Button variant="secondary" label={t('areas.notListed')} onPress={() => pick(null)} />
  );
  const rowOf = (area) => ({
    role: multiple ? 'checkbox' : 'radio',
    label: area.name,
    hint: `${shownCode(area.code)} · ${area.setName}`,
    checked: [selected].flat().includes(area.id),
  });
  return (
    <SearchSheet
      {...{ open, onClose, footer, rowOf }}
      title={title ?? t('areas.choose')}
      call="listAreas"
      input={{ setId }}
      searchLabel={t('areas.search')}
      empty={{ icon: 'map', title: t('areas.none') }}
      onPick={pick}
    />
  );
}
