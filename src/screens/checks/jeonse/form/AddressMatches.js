import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  MenuRow,
  QueryState,
} from '../../../../components';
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

const Matches = ({ items, similar, isCurrent, refused, onPick }) => {
  const { t } = useTranslation();
  const [notListed, setNotListed] = useState(false);
  // The match for 89-1 must not be called exact once the box reads 89-17.
  const exact = items.filter(address => isCurrent && address.exact);
  const others = [...items, ...similar].filter(each => !exact.includes(each));
  const unpriced =
    items.length === 0 || (refused && isCurrent && exact.length === 0);
  return (
    <>
      {unpriced && <NoPriceCard />}
      <Group
        title={t(
          exact.length > 1 ? 'jeonse.search.several' : 'jeonse.search.exact',
        )}
        addresses={exact}
        onPick={onPick}
      />
      <Group
        title={t('jeonse.search.similar')}
        addresses={others}
        onPick={onPick}
      />
      {!unpriced &&
        (notListed ? (
          <NoPriceCard scrollIntoView />
        ) : (
          <Button
            compact
            variant="text"
            title={t('jeonse.search.notListed')}
            onPress={() => setNotListed(true)}
          />
        ))}
    </>
  );
};

// `refused` says that the form was sent with this text and no address chosen.
const AddressMatches = ({ text, refused, onPick }) => {
  const settled = useDebounced(text);
  const query = useApiQuery(
    ['addressSearch', settled],
    call => searchAddresses(settled, call),
    { placeholderData: keepPreviousData, meta: { persist: false } },
  );
  return (
    <QueryState compact query={query}>
      {({ items, similar }) => (
        <Matches
          key={settled}
          items={items}
          similar={similar}
          isCurrent={settled === text && !query.isPlaceholderData}
          refused={refused}
          onPick={onPick}
        />
      )}
    </QueryState>
  );
};

export default AddressMatches;
