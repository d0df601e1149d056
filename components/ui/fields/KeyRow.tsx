import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

const KeyRowHostContext = createContext<((keys: ReactNode) => void) | null>(null);

/** Shows the key row of any field among `children` on a line of its own, since half a row holds too few keys. */
export function KeyRowHost({ children }: { children: ReactNode }): ReactElement {
  const [keys, setKeys] = useState<ReactNode>(null);
  return (
    <KeyRowHostContext value={setKeys}>
      {children}
      {keys ? <View style={{ width: '100%' }}>{keys}</View> : null}
    </KeyRowHostContext>
  );
}

/** Renders `keys` in the nearest host, or in place if there is none. */
export function KeyRow({ keys }: { keys: ReactNode }): ReactNode {
  const setHostKeys = use(KeyRowHostContext);
  useEffect(() => {
    setHostKeys?.(keys);
    return () => setHostKeys?.(null);
  }, [setHostKeys, keys]);
  return setHostKeys ? null : keys;
}
