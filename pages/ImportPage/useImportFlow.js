import {useRef, useState} from 'react';

import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {applyImport, planImport} from '../../data/backup/planImport';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {translate} from '../../logic/localization/translate';

const IDLE_STATE = {step: 'idle'};

function createPreviewState(plan) {
  const isEmpty = plan.changes.length + plan.skippedRows.length === 0;
  return {step: isEmpty ? 'unchanged' : 'preview', plan};
}

/**
 * Runs one import. `state.step` goes from `idle` through `reading`, `preview`
 * and `applying` to `done`, or from `reading` to `rejected` or `unchanged`.
 */
export function useImportFlow() {
  const stores = useStores();
  const {bibleSources, storage} = useServices();
  const defaultSource = useBibleSource();
  const runAction = useAction();
  const [state, setState] = useState(IDLE_STATE);
  const abortController = useRef(null);

  function cancelImport() {
    abortController.current.abort();
    setState(IDLE_STATE);
  }

  /** `readSource` resolves to a source for planImport, or to null to cancel. */
  async function startImport(readSource) {
    abortController.current = new AbortController();
    const {signal} = abortController.current;
    function updateState(nextState) {
      if (!signal.aborted) {
        setState(nextState);
      }
    }
    const onProgress = progress => updateState({step: 'reading', progress});
    const bible = {bibleSources, defaultSource, cache: storage.cache};

    onProgress(0);
    try {
      const source = await readSource();
      const plan =
        source &&
        (await planImport(stores, source, {bible, onProgress, signal}));
      updateState(plan ? createPreviewState(plan) : IDLE_STATE);
    } catch (error) {
      updateState({step: 'rejected', error});
    }
  }

  function setMarksMemorized(marksMemorized) {
    setState({...state, marksMemorized});
  }

  async function confirmImport() {
    const {plan, marksMemorized} = state;
    const onProgress = progress => setState({step: 'applying', progress});
    onProgress(0);
    const isSaved = await runAction(
      () => applyImport(stores, plan, {marksMemorized, onProgress}),
      translate('importSteps.saveFailed'),
    );
    setState(isSaved ? {step: 'done', plan} : state);
  }

  return {state, startImport, setMarksMemorized, confirmImport, cancelImport};
}
