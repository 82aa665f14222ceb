import { useEffect, useState } from 'react';

import { useCourses } from '../courses/courses';
import { useAccount } from '../services/scopes';
import { selectCoursework, type CourseworkItem } from './coursework';
import { getCourseworkCollection } from './courseworkCollection';

const DEBOUNCE_DELAY_MS = 400;

/**
 * Like `useCoursework`, but a change of an existing item arrives after a delay. A ticked row thus
 * shows its tick before it leaves a list, and a double tap does not hit the row below it.
 */
export function useDebouncedCoursework(): readonly CourseworkItem[] {
  const { store } = getCourseworkCollection(useAccount());
  const [{ records }, setState] = useState(store.getState);

  useEffect(() => {
    const copyState = (): void => setState(store.getState());
    // The store can change between the first render and this effect.
    let timer = setTimeout(copyState);
    const unsubscribe = store.subscribe((state, previousState) => {
      clearTimeout(timer);
      if (state.records.size > previousState.records.size) copyState();
      else timer = setTimeout(copyState, DEBOUNCE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);

  return selectCoursework(records, useCourses());
}
