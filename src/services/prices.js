import { queryNameOf } from '../../domain/finder';
import { api } from './api';

export const fetchRegionPrices = (params, { signal }) =>
  api.get('/prices', { params, signal });

export const fetchOfficeRanking = (params, { cursor, signal }) =>
  api.get('/offices', { params: { ...params, cursor }, signal });

export const findComplexes = ({ criteria, ...scope }, { cursor, signal }) => {
  const ends = Object.entries(criteria).flatMap(([name, range]) =>
    Object.entries(range).map(([end, value]) => [
      queryNameOf(name, end),
      value,
    ]),
  );
  const params = { ...scope, ...Object.fromEntries(ends), cursor };
  return api.get('/finder', { params, signal });
};
