import { useTranslation } from 'react-i18next';
import { MenuGroup, Row } from '@/components';
import { absoluteUrl } from '@/lib/api';
import { openWebPage } from '@/lib/share';

const SHEET_ICONS = { letter: 'file-text', poster: 'printer' };

export function Printing({ complaintId }) {
  const { t, i18n } = useTranslation('complaints');
  return (
    <MenuGroup title={t('print.title')}>
      {Object.entries(SHEET_ICONS).map(([sheet, icon]) => (
        <Row
          key={sheet}
          icon={icon}
          label={t(`print.${sheet}`)}
          hint={t(`print.${sheet}Hint`)}
          onPress={() => openWebPage(absoluteUrl(`/p/${complaintId}/${sheet}?lang=${i18n.resolvedLanguage}`))}
        />
      ))}
    </MenuGroup>
  );
}
