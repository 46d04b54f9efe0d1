import { candidateCriteriaSchema, type CandidateCriteria } from '@portal/domain/candidates';
import { useState } from 'react';
import { useUrlState } from '@/features/navigation/use-url-state';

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
  const [criteria, setParameters] = useUrlState(candidateCriteriaSchema);
  const { keyword = '' } = criteria;
  const [keywordText, setKeywordText] = useState(keyword);
  const [previousKeyword, setPreviousKeyword] = useState(keyword);

  // Running a saved search changes the URL while the screen stays mounted.
  if (keyword !== previousKeyword) {
    setPreviousKeyword(keyword);
    setKeywordText(keyword);
  }

  function submitCriteria(changes?: CandidateCriteria): void {
    setParameters({ keyword: keywordText, ...changes, candidate: undefined });
  }

  return { criteria, keywordText, setKeywordText, submitCriteria };
}
