import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useDevice } from './device';

const OnlineContext = createContext(true);

export const useOnline = () => use(OnlineContext);

export function OnlineProvider({ children }: PropsWithChildren) {
  const { watchNetwork } = useDevice();
  const [online, setOnline] = useState(true);
  useEffect(() => watchNetwork(setOnline), [watchNetwork]);
  return <OnlineContext value={online}>{children}</OnlineContext>;
}
