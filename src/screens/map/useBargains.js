// Each view and set of filters is a query of its own, so a late reply can only
// fill a list that is no longer shown.
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { boxAround } from '../../components/map/camera';
import { useApiQuery, useFormat, useOffline, usePagedQuery } from '../../hooks';
import {
  bargainsKey,
  cachedSearch,
  fetchBargains,
  fetchPins,
} from '../../services/map';

export const usePins = search =>
  useApiQuery(['pins', search], call => fetchPins(search, call), {
    enabled: Boolean(search.view),
    placeholderData: keepPreviousData,
  });

// `picked` is the pin whose rows alone are to be listed.
export const useBargains = (wanted, picked) => {
  const offline = useOffline();
  const search = offline ? cachedSearch(wanted) : wanted;
  const pins = usePins(search);
  const inView = usePagedQuery(
    bargainsKey(search),
    call => fetchBargains(search, call),
    {
      enabled: Boolean(search.view),
      placeholderData: keepPreviousData,
    },
  );

  // The pin's rows that are already here stand in until the rest come.
  const known = inView.items.filter(
    row => picked && row.complexId === picked.complexId,
  );
  const spot = picked && {
    view: { bbox: picked.bbox ?? boxAround([picked]) },
    filters: search.filters,
  };
  const atPin = usePagedQuery(
    ['bargainsAtPin', spot],
    call => fetchBargains(spot, call),
    {
      enabled: Boolean(spot) && !(offline && known.length),
      placeholderData: known.length
        ? { pages: [{ items: known, next: null }], pageParams: [null] }
        : undefined,
    },
  );

  const list = picked ? atPin : inView;
  return {
    search,
    pins,
    list: {
      ...list,
      refetch: () => Promise.all([list.refetch(), pins.refetch()]),
    },
    lastViewed: search !== wanted,
  };
};

const roundedDown = count =>
  count - (count % 10 ** Math.max(String(count).length - 2, 0));

// Words a number of bargains. With `more`, there are at least that many.
export const useBargainCount = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return (count, more) =>
    t(more ? 'map.list.atLeast' : 'map.list.count', {
      count,
      number: format.count(more ? roundedDown(count) : count),
    });
};
