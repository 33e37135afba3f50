import { useQuery } from '@tanstack/react-query';
import { regionsQuery } from '../../services/rates';

// How many digits name a province, a district and a dong.
export const CODE_LENGTHS = [2, 5, 8];

export const fullCode = digits => digits.padEnd(10, '0');

// The digits stand alone until the legal dong file is loaded.
const RegionName = ({ code }) => {
  const parentLength = CODE_LENGTHS[CODE_LENGTHS.indexOf(code.length) - 1];
  const siblings = useQuery(
    regionsQuery(parentLength && fullCode(code.slice(0, parentLength))),
  );
  const region = siblings.data?.items.find(
    each => each.code === fullCode(code),
  );
  return region ? `${region.fullName} (${code})` : code;
};

export default RegionName;
