import { candidateCriteriaSchema, type CandidateCriteria } from '@portal/domain/candidates';
import { createChoiceSchema } from '@portal/domain/fields';
import { STATES } from '@portal/domain/states';
import { useState } from 'react';
import { useUrlState } from '@/features/navigation/use-url-state';

// React Navigation reserves the parameter name "state", so the URL uses "stateCode".
const urlSchema = candidateCriteriaSchema
  .omit(['state'])
  .shape({ stateCode: createChoiceSchema(STATES).nullable() });

interface CriteriaState {
  /** The criteria in the URL, which the results reflect. */
  criteria: CandidateCriteria;
  /** The text in the keyword input, which may not be submitted yet. */
  keywordText: string;
  setKeywordText: (text: string) => void;
  /** Submits `keywordText` together with `changes`, and clears the selected candidate. */
  submitCriteria: (changes?: CandidateCriteria) => void;
}

export function useCriteria(): CriteriaState {
  const [{ stateCode, ...parameters }, setParameters] = useUrlState(urlSchema);
  const criteria = { ...parameters, state: stateCode };
  const { keyword = '' } = criteria;
  const [keywordText, setKeywordText] = useState(keyword);
  const [previousKeyword, setPreviousKeyword] = useState(keyword);

  // Running a saved search changes the URL while the screen stays mounted.
  if (keyword !== previousKeyword) {
    setPreviousKeyword(keyword);
    setKeywordText(keyword);
  }

  function submitCriteria(changes?: CandidateCriteria): void {
    const { state, ...otherCriteria } = { ...criteria, keyword: keywordText, ...changes };
    setParameters({ ...otherCriteria, stateCode: state, candidate: undefined });
  }

  return { criteria, keywordText, setKeywordText, submitCriteria };
}
