import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const SEARCH_DELAY_MS = 250;

/** The state of a `SearchField`: `text` as typed, and `term`, which follows after a pause (undefined if blank). */
export function useSearch() {
  const [text, setText] = useState('');
  const [term, setTerm] = useState(undefined);
  const scheduleTerm = useMemo(() => debounce(setTerm, SEARCH_DELAY_MS), []);
  useEffect(() => scheduleTerm.cancel, [scheduleTerm]);

  function changeText(nextText) {
    setText(nextText);
    scheduleTerm(nextText.trim() || undefined);
    if (!nextText) scheduleTerm.flush();
  }

  return { text, term, changeText, clear: () => changeText('') };
}
