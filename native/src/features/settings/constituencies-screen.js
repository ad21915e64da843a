import { DAYS_BETWEEN_MOVES, MOST_OTHER_AREAS } from '@election-platform/contract/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  Empty,
  FormError,
  IconButton,
  MenuGroup,
  Row,
  Screen,
  Section,
  toast,
  useConfirm,
} from '@/components';
import { AreaPicker } from '@/features/areas/area-picker';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';
import { setUser, useSession } from '@/lib/session';

function Constituencies() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const confirm = useConfirm();
  const [picking, setPicking] = useState(null);
  const [failure, setFailure] = useState(null);
  const outcome = {
    onMutate: () => setFailure(null),
    onError: setFailure,
    onSuccess: (changed) => setUser(changed).then(() => toast(t('saved'))),
  };
  const moveHome = useAction('updateMe', outcome);
  const join = useAction('joinConstituency', outcome);
  const leave = useAction('leaveConstituency', outcome);
  const others = user.otherConstituencies;

  async function askToLeave({ id, name }) {
    const question = {
      title: t('areas.leave', { name }),
      text: t('areas.leaveText'),
      action: t('areas.leaveAction'),
    };
    if (await confirm(question)) leave.mutate({ constituencyId: id });
  }

  async function pick(area) {
    const [key, action] = picking === 'home' ? ['move', moveHome] : ['join', join];
    if (key === 'move' && (area?.id ?? null) === user.constituencyId) return;
    const words = (part) => t(`areas.${key}.${part}`, { name: area.name, days: DAYS_BETWEEN_MOVES });
    // Having no home starts no wait.
    if (
      !area ||
      (await confirm({
        title: words('title'),
        text: words('text'),
        action: words('action'),
        icon: 'map-pin',
      }))
    )
      action.mutate({ constituencyId: area?.id ?? null });
  }
  const redrawnNote = (redrawn) => (redrawn ? t('areas.redrawn') : undefined);

  return (
    <>
      <Callout text={t('areas.intro', { days: DAYS_BETWEEN_MOVES })} />
      <FormError message={failure && errorMessage(failure)} />
      <MenuGroup title={t('accounts:home')}>
        <Row
          icon="home"
          label={user.constituencyName ?? t('common:areas.notListed')}
          hint={redrawnNote(user.constituencyRedrawn)}
          value={t('areas.change')}
          onPress={() => setPicking('home')}
        />
      </MenuGroup>
      <Section title={t('areas.others')}>
        <MenuGroup>
          {others.map((area) => (
            <Row
              key={area.id}
              icon="map-pin"
              label={area.name}
              hint={redrawnNote(area.redrawn)}
              right={
                <IconButton
                  icon="x"
                  tone="muted"
                  label={t('common:areas.remove', area)}
                  onPress={() => askToLeave(area)}
                  className="-my-2 -me-2"
                />
              }
            />
          ))}
        </MenuGroup>
        {others.length === 0 && <Empty compact title={t('areas.none')} text={t('areas.noneText')} />}
        <Button
          variant="secondary"
          icon="plus"
          label={t('areas.add')}
          busy={join.isPending}
          disabled={others.length >= MOST_OTHER_AREAS}
          reason={t('areas.full', { maximum: MOST_OTHER_AREAS })}
          onPress={() => setPicking('other')}
        />
      </Section>
      <AreaPicker
        open={Boolean(picking)}
        onClose={() => setPicking(null)}
        onPick={pick}
        allowNone={picking === 'home'}
        selected={[user.constituencyId, ...others.map(({ id }) => id)]}
      />
    </>
  );
}

export function ConstituenciesScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('areas.title')} access="user">
      <Constituencies />
    </Screen>
  );
}
