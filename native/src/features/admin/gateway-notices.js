import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';

/** Whatever keeps codes from reaching people. */
export function GatewayNotices({ gateways: { channels, codesToday, codesPerDay } }) {
  const { t } = useTranslation('confirmations');
  return (
    <>
      {channels.map(({ channel, down, waiting, refused, problem }) =>
        down ? (
          <Callout
            key={channel}
            tone="danger"
            title={t(`gateways.down.${channel}`)}
            text={t('gateways.waiting', { count: waiting, problem })}
          />
        ) : (
          refused > 0 && (
            <Callout
              key={channel}
              title={t(`gateways.refusing.${channel}`)}
              text={t('gateways.refused', { count: refused, problem })}
            />
          )
        ),
      )}
      {codesToday >= codesPerDay && (
        <Callout
          tone="danger"
          title={t('gateways.usedUp')}
          text={t('gateways.usedUpText', { limit: codesPerDay })}
        />
      )}
    </>
  );
}
