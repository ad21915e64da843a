import { isValidElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/lib/format';
import { Surface } from './card';
import { Text } from './text';

function Cell({ column, header, value }) {
  const text = (
    <Text
      variant={header ? 'tag' : 'body'}
      tone={header ? 'muted' : 'ink'}
      className={column.numeric ? 'max-w-full text-end web:min-w-min' : ''}
      maxFontSizeMultiplier={header ? 1.2 : 1.5}
      style={column.numeric && { fontVariant: ['tabular-nums'] }}
    >
      {typeof value === 'number' ? formatNumber(value) : value}
    </Text>
  );
  return (
    <View
      role={header ? 'columnheader' : 'cell'}
      className={column.numeric ? 'items-end' : ''}
      style={{ flex: column.flex ?? 1 }}
    >
      {isValidElement(value) ? value : text}
    </View>
  );
}

export function HeaderRow({ columns }) {
  return (
    <View role="row" className="flex-row items-end gap-2 px-4 pb-2 pt-3">
      {columns.map((column) => (
        <Cell key={column.key} header column={column} value={column.title} />
      ))}
    </View>
  );
}

export function TableRow({ columns, row, ...target }) {
  return (
    <Surface
      role="row"
      className="min-h-11 flex-row items-center gap-2 border-t border-line px-4 py-3"
      {...target}
    >
      {columns.map((column) => (
        <Cell key={column.key} column={column} value={column.render ? column.render(row) : row[column.key]} />
      ))}
    </Surface>
  );
}

export function Table({ label, columns, rows, rowKey, targetOf }) {
  return (
    <View role="table" aria-label={label} className="rounded-2xl bg-card">
      <HeaderRow columns={columns} />
      {rows.map((row, index) => (
        <TableRow key={rowKey?.(row) ?? index} columns={columns} row={row} {...targetOf?.(row)} />
      ))}
    </View>
  );
}
