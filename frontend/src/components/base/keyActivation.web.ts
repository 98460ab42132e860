import type { KeyboardEvent } from 'react';

/** react-native-web ignores Space on checkboxes, radios and tabs, and Enter on links without an href. */
export function getKeyActivationProps(key: ' ' | 'Enter', activate: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== key) return;
      event.preventDefault();
      activate();
    },
  };
}
