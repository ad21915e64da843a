import { Link, router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useColors } from '@/lib/theme';
import { DetailPane, ListPane } from './panes';

const SPLITS_FROM = 1100;

/**
 * On a laptop, a link from the screen inside to `route`, such as `/reports/:reportId`, opens `detail` beside it. The id
 * joins the address under the parameter's name, so `detail` is that route's own screen, unchanged.
 */
export function SplitView({ route, detail, children }) {
  const [prefix, param] = route.split(':');
  const hasRoom = useWindowDimensions().width >= SPLITS_FROM;
  const openId = useLocalSearchParams()[param];
  const { positive } = useColors();

  const open = (id) => router.setParams({ [param]: id });
  function idOf(href) {
    const address = Link.resolveHref(href);
    return address.startsWith(prefix)
      ? /^[\da-f-]{36}(?=$|\?)/.exec(address.slice(prefix.length))?.[0]
      : undefined;
  }
  const mark = { outlineColor: positive, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 };

  return (
    <View className="flex-1 flex-row bg-page">
      <ListPane value={hasRoom ? { idOf, open, openId, mark } : null}>{children}</ListPane>
      {hasRoom && openId ? (
        <View key={openId} className="flex-1 border-s border-line">
          <DetailPane value={{ close: () => open(undefined) }}>{detail}</DetailPane>
        </View>
      ) : null}
    </View>
  );
}
