import { View } from 'react-native';
import { ChoiceRow, MenuGroup } from '@/components';

/** The first few different values in a column. */
export function samplesOf({ headers, rows }, header) {
  const column = headers.indexOf(header);
  return [...new Set(rows.map((cells) => cells[column]).filter(Boolean))].slice(0, 3);
}

/** The file's columns to choose from, each with a taste of what it holds. */
export function HeaderChoices({ table, label, chosen, multiple, onPress }) {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      <MenuGroup>
        {[...new Set(table.headers)].filter(Boolean).map((header) => (
          <ChoiceRow
            key={header}
            role={multiple ? 'checkbox' : 'radio'}
            label={header}
            hint={samplesOf(table, header).join(' · ').slice(0, 90)}
            checked={chosen.includes(header)}
            onPress={() => onPress(header)}
          />
        ))}
      </MenuGroup>
    </View>
  );
}
