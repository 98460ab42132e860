/** iOS and Android activate a focused control from a hardware keyboard by themselves. */
export function getKeyActivationProps(_key: ' ' | 'Enter', _activate: () => void): object {
  return {};
}
