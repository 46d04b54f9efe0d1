import { Link, type Href } from 'expo-router';
import { useState, type MouseEvent, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

/** Only browsers read these attributes, so phones get them as the selected state. */
interface SelectionProps {
  'aria-current'?: boolean | 'page';
  'aria-pressed'?: boolean;
}

export interface TouchableProps extends Omit<PressableProps, 'style'>, SelectionProps {
  /** Makes the control a link. */
  href?: Href;
  /** Runs instead of following `href`. The link can still be opened in a new tab. */
  onSelect?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

// Link overwrites its child's `style`, so the style travels as `baseStyle`.
function FeedbackPressable({
  baseStyle,
  ...props
}: PressableProps & SelectionProps & { baseStyle: StyleProp<ViewStyle> }): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: Boolean(props['aria-current'] ?? props['aria-pressed']) }}
      {...props}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        baseStyle,
        isHovered && { filter: 'brightness(0.96)' },
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.55 },
      ]}
    />
  );
}

/** The base of every tappable control: a button or a link, with hover and press feedback. */
export function Touchable({ href, style, onPress, onSelect, ...props }: TouchableProps): ReactNode {
  function handleLinkPress(event: GestureResponderEvent | MouseEvent): void {
    onPress?.(event as GestureResponderEvent);
    if (!onSelect) return;
    const { ctrlKey, metaKey } = event as MouseEvent;
    if (ctrlKey || metaKey) return;
    event.preventDefault();
    onSelect();
  }
  if (!href || props.disabled)
    return <FeedbackPressable {...props} onPress={onPress} baseStyle={style} />;
  return (
    <Link
      href={href}
      asChild
      target={typeof href === 'string' && href.startsWith('http') ? '_blank' : undefined}
    >
      <FeedbackPressable {...props} onPress={handleLinkPress} baseStyle={style} />
    </Link>
  );
}
