import { View } from 'react-native';
import { Tappable, Text } from '@/components';

/** A table's first cell: a name, which may open a profile, over its details. */
export function NameCell({ name, href, children }) {
  const Wrapper = href ? Tappable : View;
  return (
    <Wrapper className="-my-1 min-h-11 justify-center gap-1.5 py-1" {...(href && { href })}>
      <Text variant="label">{name}</Text>
      {children}
    </Wrapper>
  );
}
