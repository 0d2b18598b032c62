import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const CHOICES = ['checkbox', 'radio', 'switch', 'tab'];

/** Only the focus moves, since choosing may open another screen or save a setting. */
function neighbourOf(
  choice: HTMLElement,
  key: string,
): HTMLElement | undefined {
  const group = [
    ...(choice
      .closest('[role=tablist], [role=radiogroup]')
      ?.querySelectorAll<HTMLElement>('[role=tab], [role=radio]') ?? []),
  ];
  const at = group.indexOf(choice);
  const place = {
    ArrowLeft: at - 1,
    ArrowRight: (at + 1) % group.length,
    Home: 0,
    End: -1,
  }[key];
  return place === undefined ? undefined : group.at(place);
}

/** Pressable answers the space bar for buttons only, and the arrows never. */
export function choiceKeys(role: Role, onPress?: () => void): object {
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    // With these, an arrow is the browser's Back or Forward.
    if (event.altKey || event.metaKey) {
      return;
    }
    const neighbour = neighbourOf(event.currentTarget, event.key);
    if (neighbour) {
      event.preventDefault();
      neighbour.focus();
    } else if (event.key === ' ') {
      event.preventDefault();
      onPress?.();
    }
  }
  return CHOICES.includes(role) ? { onKeyDown } : {};
}
