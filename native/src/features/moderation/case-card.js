import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, Card, Gallery, StatusBadge, Tappable, Text, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatAge } from '@/lib/format';
import { useAction } from '@/lib/query';
import { hrefOfPage, KIND_ICONS } from './links';
import { ReasonButton } from './reason-button';
import { SuspendButton } from './suspend-button';

function Decisions({ item: { id, kind, status, author } }) {
  const { t } = useTranslation('moderation');
  const content = { kind, subjectId: id };
  const keep = useAction('moderateContent', {
    onSuccess: () => toast(t('keep.done')),
    onError: showFailure,
  });
  const [decision, icon] = ['hidden', 'appealed'].includes(status) ? ['restore', 'eye'] : ['hide', 'eye-off'];
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <ReasonButton
        name={decision}
        icon={icon}
        look={status === 'open' ? 'primary' : undefined}
        call="moderateContent"
        input={{ ...content, decision }}
      />
      {status === 'open' && (
        <Button
          small
          className="grow"
          variant="secondary"
          icon="check"
          label={t('keep.action')}
          busy={keep.isPending}
          onPress={() => keep.mutate({ ...content, decision: 'keep' })}
        />
      )}
      {status === 'appealed' && (
        <ReasonButton
          name="uphold"
          icon="eye-off"
          call="moderateContent"
          input={{ ...content, decision: 'uphold' }}
        />
      )}
      {author &&
        !author.suspended &&
        (author.name ? (
          <SuspendButton content={content} />
        ) : (
          <ReasonButton
            name="suspendNameless"
            icon="user-x"
            variant="danger"
            call="suspendAccount"
            input={{ content }}
          />
        ))}
    </View>
  );
}

export function CaseCard({ item }) {
  const { t } = useTranslation('moderation');
  const { page, author } = item;
  const byline = author
    ? t(author.name ? 'queue.by' : 'queue.unsigned', { name: author.name })
    : t('queue.noAccount');
  return (
    <Card role="article">
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusBadge icon={KIND_ICONS[item.kind]} label={t(`kinds.${item.kind}`)} />
        {item.reportCount > 0 && (
          <StatusBadge tone="attention" label={t('queue.reports', { count: item.reportCount })} />
        )}
        {item.status === 'appealed' && (
          <StatusBadge tone="attention" icon="rotate-ccw" label={t('appeal.waiting')} />
        )}
        {author?.suspended && <StatusBadge tone="danger" label={t('queue.tabs.suspended')} />}
      </View>
      {page && (
        <Tappable href={hrefOfPage(page)} className="-my-2 min-h-11 justify-center">
          <Text variant="strong" tone="positive">
            {page.title}
          </Text>
        </Tappable>
      )}
      <Text variant="caption" tone="muted">
        {[byline, formatAge(item.createdAt)].join(' · ')}
      </Text>
      {item.text ? <Text>{item.text}</Text> : null}
      <Gallery urls={item.photoUrls} />
      {item.reports.length > 0 && (
        <View className="gap-2 rounded-xl bg-page p-3">
          {[...new Set(item.reports.map(({ reason }) => reason))].map((reason) => (
            <View key={reason}>
              <Text variant="label">{t(`reasons.${reason}`)}</Text>
              {item.reports
                .filter((report) => report.reason === reason && report.note)
                .map(({ id, note }) => (
                  <Text key={id} tone="muted">
                    {note}
                  </Text>
                ))}
            </View>
          ))}
        </View>
      )}
      {item.status !== 'open' && item.reason && (
        <Text tone="muted">{t('reason', { reason: item.reason })}</Text>
      )}
      {item.appeal ? <Callout tone="attention" title={t('appeal.byAuthor')} text={item.appeal} /> : null}
      <Decisions item={item} />
    </Card>
  );
}
