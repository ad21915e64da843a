import { Link, router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useColors } from '@/lib/theme';
import { DetailPane, ListPane } from './panes';

const SPLITS_FROM = 1100;

/**
 * On a laptop, a link from the screen inside to `route`, such as `/reports/:reportId`, opens `detail` beside it. The id
 * joins the address under the parameter's name, so `detail` is that route's own screen, unchanged.
 */
export function SplitView({ route, detail, children }) {
  const [prefix, param, suffix] = route.split(/:(\w+)/);
  const hasRoom = useWindowDimensions().width >= SPLITS_FROM;
  const openId = useLocalSearchParams()[param];
  const { positive } = useColors();
  // Set while the detail holds a form with unsaved changes.
  const [mayLeave, setMayLeave] = useState(null);
  const opener = useRef(null);

  async function open(id) {
    const focused = Platform.OS === 'web' ? document.activeElement : null;
    if (id === openId || (mayLeave && !(await mayLeave()))) return;
    router.setParams({ [param]: id });
    if (id) opener.current = focused;
    else opener.current?.focus();
  }
  const idOf = (href) =>
    new RegExp(`^${prefix}([\\da-f-]{36})${suffix}($|\\?)`).exec(Link.resolveHref(href))?.[1];
  const mark = { outlineColor: positive, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 };

  return (
    <View className="flex-1 flex-row bg-page">
      <ListPane value={hasRoom ? { idOf, open, openId, mark } : null}>{children}</ListPane>
      {(hasRoom || mayLeave) && openId ? (
        <View key={openId} className="flex-1 border-s border-line">
          <DetailPane value={{ close: () => open(undefined), setMayLeave }}>{detail}</DetailPane>
        </View>
      ) : null}
    </View>
  );
}
