import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuGroup, Row, Sheet } from '@/components';
import { useSession } from '@/lib/session';
import { useRequireUser } from '@/lib/sign-in-gate';
import { BlockForm } from './block-form';
import { HideForm, ReportForm } from './content-forms';

const FORMS = { report: ReportForm, block: BlockForm, hide: HideForm };

/** Report and block, for any public content. With `photoUrls`, one photo can be reported alone. */
export function ContentMenu({ kind, id, photoUrls = [], own, blockable = true }) {
  const { t } = useTranslation('moderation');
  const { user } = useSession();
  const requireUser = useRequireUser();
  // One sheet changes its content, since iOS drops a modal that opens while another closes.
  const [step, setStep] = useState(null);
  if (own) return null;

  const close = () => setStep(null);
  const Form = FORMS[step];
  const row = (name, icon, onPress = () => setStep(name)) => (
    <Row icon={icon} label={t(`menu.${name}`)} hint={t(`menu.${name}Hint`)} onPress={onPress} />
  );
  return (
    <>
      <IconButton
        icon="more-horizontal"
        tone="muted"
        label={t(`menu.open.${kind}`)}
        onPress={() => setStep('menu')}
      />
      <Sheet open={step !== null} onClose={close} title={Form ? t(`menu.${step}`) : t(`kinds.${kind}`)}>
        {Form ? (
          <Form content={{ kind, subjectId: id }} photoUrls={photoUrls} onDone={close} />
        ) : (
          <MenuGroup>
            {row('report', 'flag')}
            {blockable && row('block', 'slash', () => setStep(requireUser() ? 'block' : null))}
            {user?.roles.includes('admin') && row('hide', 'eye-off')}
          </MenuGroup>
        )}
      </Sheet>
    </>
  );
}
