import { ACTIONS } from '@election-platform/contract/inbox-rules';
import { useTranslation } from 'react-i18next';
import { Icon, MenuGroup, Row } from '@/components';
import { describeProblem } from '@/lib/api/errors';
import { formatDay } from '@/lib/format';
import { ACTION_ICONS } from './actions';

// Nothing is left to explain about these, so their rows go.
const SETTLED = ['complaint_closed', 'already_acknowledged', 'already_a_duplicate', 'petitions_only'];

// These can be sent again and again. Any other would be refused the second time.
const REPEATABLE = ['assign', 'respond', 'pass'];

export function ActionList({ item, queued, onChoose }) {
  const { t } = useTranslation('inbox');

  function obstacleTo(action) {
    const blocker = item.blockers[action];
    if (blocker === 'rival_at_work') return t('panel.held', { day: formatDay(item.heldUntil) });
    if (blocker) return describeProblem(blocker);
    if (action === 'assign' && !item.office.teams.length) return t('form.noTeam');
    const isQueued = queued.some(({ input, state }) => input.action === action && state === 'pending');
    return isQueued && !REPEATABLE.includes(action) ? t('form.queued') : null;
  }

  return (
    <MenuGroup>
      {ACTIONS.filter((action) => !SETTLED.includes(item.blockers[action])).map((action) => {
        const hint = obstacleTo(action);
        const refused = hint && {
          disabled: true,
          tone: 'muted',
          hint,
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
