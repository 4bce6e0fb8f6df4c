import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { TrainingDraft } from '../../offline/TrainingDraft';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/storeHooks';
import { createUpload, type TrainingState } from './trainingState';

/** Uploads the match once: when it ends, or earlier when the returned function is called. */
export function useTrainingUpload(state: TrainingState): () => void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { id: userId } = useAccount();
  const [draft] = useState(() => new TrainingDraft(services, userId, dispatch));
  const isSubmittedRef = useRef(false);

  const submitUpload = useCallback(() => {
    if (!isSubmittedRef.current) {
      isSubmittedRef.current = true;
      draft.submit(createUpload(state, Date.now()));
    }
  }, [draft, state]);

  useEffect(() => {
    if (state.match.result !== null) {
      submitUpload();
    } else if (!isSubmittedRef.current) {
      draft.save(createUpload(state, Date.now()));
    }
  }, [draft, state, submitUpload]);

  return submitUpload;
}
