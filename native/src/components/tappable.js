import { Link, router } from 'expo-router';
import { use } from 'react';
import { Platform, Pressable } from 'react-native';
import { isMirrored } from '@/lib/i18n/layout';
import { ListPane } from './panes';

const WEB = Platform.OS === 'web';
const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];
const ARROWS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Moves the focus to a neighbour among the radios or tabs of one group. Choosing can open a screen, so it does not. */
function focusNeighbour(event, role) {
  const own = event.currentTarget;
  const group = own.closest('[role=radiogroup], [role=tablist]');
  if (!group) return;
  const choices = [...group.querySelectorAll(`[role=${role}]:not([aria-disabled=true])`)];
  event.preventDefault();
  const step = ARROWS[event.key] * (isMirrored() && /Left|Right/.test(event.key) ? -1 : 1);
  choices.at((choices.indexOf(own) + step) % choices.length).focus();
}

export function Tappable({ href, onPress, role = href ? 'link' : 'button', className = '', ...props }) {
  const pane = use(ListPane);
  const besideId = href && pane?.idOf(href);

  function press(event) {
    if (href && WEB && role !== 'row') {
      // The browser opens a new tab itself.
      if (event.metaKey || event.ctrlKey || event.shiftKey) return;
      event.preventDefault();
    }
    onPress?.(event);
    if (besideId) pane.open(besideId);
    else if (href) router.navigate(href);
  }

  function answerKey(event) {
    if (event.key in ARROWS) focusNeighbour(event, role);
    // react-native-web answers the space bar on buttons only.
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      className={`active:opacity-70 ${className}`}
      {...(WEB && href && role !== 'row' && !props.disabled && { href: Link.resolveHref(href) })}
      {...(WEB && TOGGLES.includes(role) && { onKeyDown: answerKey })}
      {...(besideId && besideId === pane.openId && { 'aria-current': true, style: pane.mark })}
      {...props}
    />
  );
}
