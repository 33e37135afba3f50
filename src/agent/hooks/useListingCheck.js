import { useEffect, useMemo } from 'react';
import { seriousness } from '../../../domain/listingWarnings';
import { usePagedQuery } from '../../hooks';
import { fetchListingCheck } from '../services/listings';

// It is the same for every listing, so it is said once.
const concernsOffice = warning => warning.kind === 'officeItemsMissing';

const worstFirst = listings =>
  listings
    .map(listing => ({
      ...listing,
      warnings: listing.warnings.filter(warning => !concernsOffice(warning)),
    }))
    .sort(
      (a, b) =>
        seriousness(b.warnings[0]) - seriousness(a.warnings[0]) || b.id - a.id,
    );

// Reads every page, since the oldest listings are the likeliest to need work.
export const useListingCheck = () => {
  const query = usePagedQuery(['listingCheck'], fetchListingCheck);
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [items, hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    ...query,
    items: useMemo(() => worstFirst(items), [items]),
    officeWarning: items[0]?.warnings.find(concernsOffice),
  };
};
