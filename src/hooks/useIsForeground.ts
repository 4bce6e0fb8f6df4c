import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  return isForeground;
}
