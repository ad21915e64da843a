import { Icon } from '../icon';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { boxClasses } from './field';

/** Looks like an input, and opens a picker. */
export function PickerBox({ label, text, placeholder, icon = 'chevron-down', error, onPress }) {
  return (
    <Tappable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      className={`flex-row items-center gap-2 ${boxClasses(error)}`}
    >
      <Text tone={text ? 'ink' : 'muted'} className="flex-1" style={{ fontSize: 16 }}>
        {text || placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Tappable>
  );
}
