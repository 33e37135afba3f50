import { useStatus } from '../../hooks';

// An office's figures, by the sort that ranks each. One not given is null.
export const useOfficeFigures = ({ listingCount, staffCount, foundedYear }) => {
  const today = useStatus()?.today;
  return {
    listings: listingCount,
    staff: staffCount,
    years:
      foundedYear && today ? Number(today.slice(0, 4)) - foundedYear : null,
  };
};
