import { useTranslation } from 'react-i18next';
import { FeedRow, Icon, MenuGroup, Row, StatusBadge, Text } from '@/components';
import { formatNumber, formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { canOpenInMaps, openInMaps } from '@/lib/share';

const clockTime = (time) => formatTime(`2000-01-01T${time}:00Z`, { timeZone: 'UTC' });

export function hoursOf({ opens, closes }) {
  const known = [opens && 'opens', closes && 'closes'].filter(Boolean).join('_');
  return known
    ? i18n.t(`stations:hours.${known}`, {
        opens: opens && clockTime(opens),
        closes: closes && clockTime(closes),
      })
    : null;
}

function distanceOf(metres) {
  if (metres < 995) return i18n.t('stations:metres', { metres: formatNumber(Math.round(metres / 10) * 10) });
  return i18n.t('stations:kilometres', { kilometres: formatNumber(Math.round(metres / 100) / 10) });
}

/** `elsewhere` marks a station that serves another constituency than the voter's. */
export function StationRow({ station, elsewhere, ...props }) {
  const { t } = useTranslation('stations');
  const hours = hoursOf(station);
  return (
    <FeedRow
      icon="map-pin"
      tone={elsewhere ? 'attention' : 'positive'}
      title={station.name}
      detail={station.address}
      meta={station.metres === undefined ? null : distanceOf(station.metres)}
      {...props}
    >
      {hours && <Text tone="muted">{hours}</Text>}
      {elsewhere && (
        <StatusBadge tone="attention" label={t('elsewhere', { name: station.constituencyName })} />
      )}
    </FeedRow>
  );
}

/** Children are further rows. */
export function StationFacts({ station, named, children }) {
  const { t } = useTranslation('stations');
  const fact = (icon, key, value) =>
    value ? (
      <Row icon={icon} label={value} hint={t(`fact.${key}`)} />
    ) : (
      <Row icon={icon} tone="faint" label={t(`fact.${key}`)} hint={t('notPublished')} />
    );
  return (
    <MenuGroup>
      {named && fact('home', 'name', station.name)}
      {fact('map-pin', 'address', station.address)}
      {fact('clock', 'hours', hoursOf(station))}
      {fact('columns', 'booths', station.booths === null ? null : t('booths', { count: station.booths }))}
      {fact('heart', 'access', station.accessibility)}
      {canOpenInMaps(station) && (
        <Row
          role="link"
          icon="navigation"
          label={t('openInMaps')}
          right={<Icon name="external-link" tone="faint" />}
          onPress={() => openInMaps(station)}
        />
      )}
      {children}
    </MenuGroup>
  );
}
