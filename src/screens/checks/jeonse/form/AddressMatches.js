import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText, Card, MenuRow, QueryState } from '../../../../components';
import { useApiQuery, useDebounced } from '../../../../hooks';
import { searchAddresses } from '../../../../services/jeonseChecks';
import NoPriceCard from './NoPriceCard';

export const addressRow = ({ buildingName, address, roadAddress }) => {
  const [title, ...rest] = [buildingName, address, roadAddress].filter(Boolean);
  return { title, caption: rest.join('\n') };
};

const Group = ({ title, addresses, onPick }) =>
  addresses.length > 0 && (
    <Card>
      <AppText variant="caption" color="soft">
        {title}
      </AppText>
      {addresses.map(address => (
        <MenuRow
          key={address.addressKey}
          {...addressRow(address)}
          onPress={() => onPick(address)}
        />
      ))}
    </Card>
  );

const AddressMatches = ({ text, onPick }) => {
  const { t } = useTranslation();
  const settled = useDebounced(text);
  const query = useApiQuery(
    ['addressSearch', settled],
    call => searchAddresses(settled, call),
    { placeholderData: keepPreviousData, meta: { persist: false } },
  );
  // The match for 89-1 must not be called exact once the box reads 89-17.
  const isCurrent = settled === text && !query.isPlaceholderData;
  const isExact = address => isCurrent && address.exact;

  return (
    <QueryState compact query={query}>
      {({ items, similar }) => (
        <>
          {items.length === 0 && <NoPriceCard />}
          <Group
            title={t('jeonse.search.exact')}
            addresses={items.filter(isExact)}
            onPick={onPick}
          />
          <Group
            title={t('jeonse.search.similar')}
            addresses={[...items, ...similar].filter(each => !isExact(each))}
            onPick={onPick}
          />
        </>
      )}
    </QueryState>
  );
};

export default AddressMatches;
