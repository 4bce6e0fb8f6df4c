import {
  addListener,
  removeListener,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '../store/storeHooks';
import {
  matchEvent,
  type EventOfType,
  type EventType,
} from './realtimeActions';

/** For reactions in the UI. Cache updates belong in `store/listeners`. */
export function useRealtimeEvent<Type extends EventType>(
  type: Type,
  onEvent: (event: EventOfType<Type>) => void,
): void {
  const dispatch = useAppDispatch();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = {
      predicate: matchEvent(type),
      effect: (action: PayloadAction<EventOfType<Type>>) =>
        handleEvent(action.payload),
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, type]);
}
