import { pauseMatch, resumeMatch, type PlayerAction } from '@homefelt/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  applyViewerAction,
  createTrainingState,
  getAutomaticStepDelayMs,
  playAutomaticStep,
  type BotPolicy,
  type TrainingState,
} from './trainingState';

interface TrainingController {
  state: TrainingState;
  submitAction(action: PlayerAction): void;
}

/** Runs a match on the phone. It pauses while the app is in the background or another screen covers it. */
export function useTrainingMatch(policy: BotPolicy): TrainingController {
  const [state, setState] = useState(() =>
    createTrainingState(createUuid(), Date.now(), Math.random),
  );
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    const updateMatch = isVisible ? resumeMatch : pauseMatch;
    const nowMs = Date.now();
    setState(current =>
      current.match.result === null
        ? { ...current, match: updateMatch(current.match, nowMs) }
        : current,
    );
  }, [isVisible]);

  const playStep = useEffectEvent(() =>
    setState(playAutomaticStep(state, policy, Date.now(), Math.random)),
  );

  useEffect(() => {
    const delayMs = getAutomaticStepDelayMs(state.match);
    if (delayMs === null) {
      return;
    }
    const timer = setTimeout(() => playStep(), delayMs);
    return () => clearTimeout(timer);
  }, [state.match]);

  return {
    state,
    submitAction: action => setState(applyViewerAction(state, action)),
  };
}
