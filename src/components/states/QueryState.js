import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

// Shows `children(data)` once a query has an answer. When a reload fails, the
// last answer stays, under the reason; offline, the banner is the reason.
const QueryState = ({ query, compact, children }) => {
  const { data, error, isFetching, refetch } = query;
  const failed = Boolean(error) && !isFetching;
  if (data === undefined || error?.status === 404) {
    return failed ? (
      <ErrorState compact={compact} error={error} onRetry={refetch} />
    ) : (
      <LoadingState compact={compact} />
    );
  }
  return (
    <>
      {failed && error.code !== 'offline' && (
        <ErrorState compact error={error} onRetry={refetch} />
      )}
      {children(data)}
    </>
  );
};

export default QueryState;
