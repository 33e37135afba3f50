import { usePagedQuery, useUser } from '../../../hooks';
import { fetchFilters } from '../../../services/filters';

export const useSavedFilters = () => {
  const user = useUser();
  return usePagedQuery(['filters', user?.id], fetchFilters, {
    enabled: Boolean(user),
  });
};
