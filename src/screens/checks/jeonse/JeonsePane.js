import { useState } from 'react';
import CheckForm from './form/CheckForm';
import CheckResult from './result/CheckResult';

// The form and a result are never shown together, and a result states its own
// inputs, so no verdict can stand beside figures that it was not worked from.
const JeonsePane = ({ prefill, savedCheck }) => {
  const [result, setResult] = useState(savedCheck);
  const [editing, setEditing] = useState(!savedCheck);

  return editing ? (
    <CheckForm
      prefill={prefill}
      previous={result}
      onResult={next => {
        setResult(next);
        setEditing(false);
      }}
    />
  ) : (
    <CheckResult
      result={result}
      setResult={setResult}
      onEdit={() => setEditing(true)}
    />
  );
};

export default JeonsePane;
