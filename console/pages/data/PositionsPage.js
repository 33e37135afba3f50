import { useFormikContext } from 'formik';
import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { positionForm, splitPosition } from '../../../domain/operator';
import DialogButton from '../../components/DialogButton';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import PagedTable from '../../components/PagedTable';
import Panel from '../../components/Panel';
import SearchBox from '../../components/SearchBox';
import { twoLines } from '../../components/twoLines';
import { countText, NONE } from '../../hooks/useWording';
import { complexesQuery, placeComplex } from '../../services/data';

const PositionMap = lazy(() => import('./PositionMap'));

const addressOf = ({ regionName, lot, roadAddress }) =>
  twoLines(`${regionName} ${lot}`, roadAddress);

const PositionFields = () => {
  const { t } = useTranslation();
  const { setValues } = useFormikContext();
  const takeBoth = event => {
    const position = splitPosition(event.clipboardData.getData('text'));
    if (position) {
      event.preventDefault();
      setValues(position);
    }
  };
  return (
    <div className="tiles" onPaste={takeBoth}>
      <Field name="lat" inputMode="decimal" label={t('columns.lat')} />
      <Field name="lng" inputMode="decimal" label={t('columns.lng')} />
    </div>
  );
};

const COUNTS = {
  listingCount: ({ listingCount }) => countText(listingCount),
  dealCount: ({ dealCount }) => countText(dealCount),
};
const POSITION = {
  position: ({ lat, lng }) => (lat ? `${lat}, ${lng}` : NONE),
};

const columnsIn = (t, searching) => ({
  complexName: ({ name, type }) =>
    twoLines(<strong>{name}</strong>, t(`types.${type}`)),
  address: addressOf,
  ...(searching ? POSITION : COUNTS),
  actions: complex => (
    <DialogButton
      label={t('positions.place')}
      about={complex.name}
      done={t('log.actions.placeComplex')}
      submitLabel={t('save')}
      schema={positionForm}
      initial={{ lat: complex.lat ?? '', lng: complex.lng ?? '' }}
      send={position => placeComplex(complex.id, position)}
    >
      <div>{addressOf(complex)}</div>
      <ErrorBoundary fallback={<Notice>{t('positions.noMap')}</Notice>}>
        <Suspense fallback={<div className="map" />}>
          <PositionMap regionName={complex.regionName} />
        </Suspense>
      </ErrorBoundary>
      <PositionFields />
      <small>{t('positions.how')}</small>
    </DialogButton>
  ),
});

const PositionsPage = () => {
  const { t } = useTranslation();
  const [q, setQ] = useState();
  return (
    <Page title={t('positions.title')} lead={t('positions.lead')}>
      <Panel
        title={q ? t('positions.found') : t('columns.unplacedComplexes')}
        action={<SearchBox label={t('positions.search')} onSearch={setQ} />}
      >
        <PagedTable
          label={t('positions.title')}
          query={complexesQuery(q)}
          columns={columnsIn(t, q)}
          numbers={Object.keys(COUNTS)}
          empty={q ? t('positions.noneFound') : t('positions.allPlaced')}
        />
      </Panel>
    </Page>
  );
};

export default PositionsPage;
