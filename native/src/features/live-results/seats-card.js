import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { useColors } from '@/lib/theme';
import { circlePath, layOutSeats, RADIUS } from './seat-layout';

// A lead is an outline and a win is solid, so the two differ by more than their shade.
function Seats({ path, look, colour, strokeWidth }) {
  return (
    <Path
      d={path}
      fill={colour}
      fillOpacity={look === 'leading' ? 0.18 : 1}
      stroke={colour}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}

function Key({ look, colour }) {
  const { t } = useTranslation('liveResults');
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg width={12} height={12}>
        <Seats path={circlePath([6, 6], 5)} strokeWidth={1.5} look={look} colour={colour} />
      </Svg>
      <Text variant="caption" tone="muted">
        {{ won: t('won'), leading: t('leading'), waiting: t('waiting') }[look]}
      </Text>
    </View>
  );
}

/** The half-circle of seats. The parties' table says the same in words, so a screen reader skips it. */
export function SeatsCard({ live: { parties, seats } }) {
  const { t } = useTranslation('liveResults');
  const colors = useColors();
  const waiting = Math.max(0, seats.total - seats.declared - seats.leading);
  const { groups, margin, strokeWidth, perDot } = layOutSeats([
    ...parties.flatMap(({ id, colour, ...party }) => [
      { id, colour, look: 'won', count: party.seats },
      { id, colour, look: 'leading', count: party.leading },
    ]),
    { colour: colors.line, look: 'waiting', count: waiting },
  ]);
  const [edge, width, height] = [RADIUS + margin, 2 * (RADIUS + margin), RADIUS + 2 * margin];
  return (
    <Card aria-hidden className="items-center">
      <View className="my-1 w-full max-w-[420px]" style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`${-edge} ${-edge} ${width} ${height}`}>
          {groups.map((group) => (
            <Seats key={`${group.id}/${group.look}`} strokeWidth={strokeWidth} {...group} />
          ))}
        </Svg>
        <View className="absolute bottom-0 w-full items-center">
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {formatNumber(seats.total)}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {t('seats', { count: seats.total })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-1">
        <Key look="won" colour={colors.muted} />
        {seats.leading > 0 && <Key look="leading" colour={colors.muted} />}
        {waiting > 0 && <Key look="waiting" colour={colors.line} />}
        {perDot > 1 && (
          <Text variant="caption" tone="muted">
            {t('perDot', { count: perDot })}
          </Text>
        )}
      </View>
    </Card>
  );
}
