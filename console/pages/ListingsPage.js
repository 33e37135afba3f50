import { useState } from 'react';
import { m2Text } from '../../domain/areaText';
import { wonText } from '../../domain/wonText';
import DialogButton from '../components/DialogButton';
import { Tag } from '../components/Notice';
import Page from '../components/Page';
import PagedTable from '../components/PagedTable';
import Panel from '../components/Panel';
import SearchBox from '../components/SearchBox';
import Segments from '../components/Segments';
import { twoLines } from '../components/twoLines';
import { NONE, useWording } from '../hooks/useWording';
import { listingsQuery, setListingHidden } from '../services/market';

const columnsIn = ({ t, language }) => ({
  complexName: listing =>
    twoLines(<strong>{listing.complexName}</strong>, listing.regionName),
  listingId: listing => listing.id,
  unit: ({ areaM2, floor }) =>
    twoLines(m2Text(areaM2, language), t('listings.floor', { floor })),
  price: ({ priceKrw, depositKrw, dealType }) =>
    twoLines(
      wonText(priceKrw, language),
      t(`listings.deals.${dealType}`),
      depositKrw &&
        t('listings.deposit', { amount: wonText(depositKrw, language) }),
    ),
  discount: ({ discountPct, checkPrice }) => (
    <>
      <div>{discountPct === null ? NONE : `${discountPct.toFixed(1)}%`}</div>
      {checkPrice && <Tag tone="caution">{t('listings.checkPrice')}</Tag>}
    </>
  ),
  officeName: listing => listing.officeName,
  state: ({ hiddenByOperator, status }) =>
    hiddenByOperator ? (
      <Tag tone="danger">{t('listings.hidden')}</Tag>
    ) : (
      t(`listings.states.${status}`)
    ),
  actions: ({ id, complexName, hiddenByOperator }) => {
    const action = hiddenByOperator ? 'unhide' : 'hide';
    return (
      <DialogButton
        label={t(`listings.${action}`)}
        about={`${complexName} #${id}`}
        done={t(`log.actions.${action}Listing`)}
        send={() => setListingHidden(id, !hiddenByOperator)}
      >
        <p>{t(`listings.effects.${action}`)}</p>
      </DialogButton>
    );
  },
});

const ListingsPage = () => {
  const wording = useWording();
  const { t } = wording;
  const [hidden, setHidden] = useState(false);
  const [q, setQ] = useState();
  return (
    <Page title={t('listings.title')} lead={t('listings.lead')}>
      <Panel>
        <div className="spread">
          <Segments
            label={t('columns.state')}
            options={[false, true]}
            labelOf={only => (only ? t('listings.hidden') : t('all'))}
            value={hidden}
            onChange={setHidden}
          />
          <SearchBox label={t('listings.search')} onSearch={setQ} />
        </div>
        <PagedTable
          label={t('listings.title')}
          query={listingsQuery({ q, hidden: hidden || undefined })}
          columns={columnsIn(wording)}
          numbers={['price', 'discount']}
          empty={t('listings.empty')}
        />
      </Panel>
    </Page>
  );
};

export default ListingsPage;
