import { Link, router } from 'expo-router';
import { Platform, Pressable } from 'react-native';

const WEB = Platform.OS === 'web';
const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

export function Tappable({ href, onPress, role = href ? 'link' : 'button', className = '', ...props }) {
  function press(event) {
    if (href && WEB) {
      // The browser opens a new tab itself.
      if (event.metaKey || event.ctrlKey || event.shiftKey) return;
      event.preventDefault();
    }
    onPress?.(event);
    if (href) router.navigate(href);
  }

  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      className={`active:opacity-70 ${className}`}
      {...(WEB && href && !props.disabled && { href: Link.resolveHref(href) })}
      {...(WEB && TOGGLES.includes(role) && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
