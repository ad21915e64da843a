import { ACTIONS } from '@election-platform/contract/inbox-rules';
import { useTranslation } from 'react-i18next';
import { Icon, MenuGroup, Row } from '@/components';
import { describeProblem } from '@/lib/api/errors';
import { formatDay } from '@/lib/format';
import { ACTION_ICONS } from './actions';

// Nothing is left to explain about these, so their rows go.
const SETTLED = ['complaint_closed', 'already_acknowledged', 'already_a_duplicate', 'petitions_only'];

export function ActionList({ item, onChoose }) {
  const { t } = useTranslation('inbox');
  const reasonOf = (blocker) =>
    blocker === 'rival_at_work'
      ? t('panel.held', { day: formatDay(item.heldUntil) })
      : describeProblem(blocker);
  return (
    <MenuGroup>
      {ACTIONS.filter((action) => !SETTLED.includes(item.blockers[action])).map((action) => {
        const blocker = item.blockers[action];
        const refused = blocker && {
          disabled: true,
          tone: 'muted',
          hint: reasonOf(blocker),
          right: <Icon name="lock" tone="faint" />,
        };
        return (
          <Row
            key={action}
            icon={ACTION_ICONS[action]}
            label={t(`actions.${action}.label`)}
            onPress={() => onChoose(action)}
            {...refused}
          />
        );
      })}
    </MenuGroup>
  );
}
