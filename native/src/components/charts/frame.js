import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NEVER_MIRRORED } from '@/lib/i18n/layout';
import { Button } from '../button';
import { Card } from '../card';
import { Table } from '../table';
import { Text } from '../text';

export function Key({ label, color, variant = 'body' }) {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant={variant} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A chart's card: its picture at the width that there is, its legend, and the same figures as a table. */
export function Frame({ label, height, draw, legend = [], table = true, columns, rows }) {
  const { t } = useTranslation('reports');
  const [width, setWidth] = useState(0);
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Card padded={false}>
      <View className="gap-3 p-4">
        <View accessible role="img" aria-label={label}>
          <View
            aria-hidden
            dir="ltr"
            style={{ minHeight: height, pointerEvents: 'none', ...NEVER_MIRRORED }}
            onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
          >
            {width > 0 && rows.length > 0 && draw(width)}
          </View>
        </View>
        {legend.length > 1 && (
          <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
            {legend.map((entry, index) => (
              <Key key={index} label={entry.label} color={entry.color} variant="caption" />
            ))}
          </View>
        )}
      </View>
      {(table === true || unfolded) && <Table label={label} columns={columns} rows={rows} />}
      {table === 'folded' && (
        <Button
          small
          variant="quiet"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t(unfolded ? 'chart.hideFigures' : 'chart.showFigures')}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Card>
  );
}
