import { useApiQuery, useUser } from '../../hooks';
import { fetchOwnOffice } from '../services/office';

export const useOwnOffice = () => {
  const officeId = useUser()?.officeId;
  return useApiQuery(['ownOffice', officeId], fetchOwnOffice, {
    enabled: Boolean(officeId),
  });
};
