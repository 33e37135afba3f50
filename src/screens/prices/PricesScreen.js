import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RANKED_TYPES } from '../../../domain/prices';
import {
  Body,
  Button,
  ChoiceChips,
  QueryState,
  TabScreen,
} from '../../components';
import {
  ComplexMatches,
  ComplexSearchBox,
} from '../../components/ComplexSearch';
import { RegionPicker } from '../../components/region';
import { useApiQuery } from '../../hooks';
import { fetchRegionPrices } from '../../services/prices';
import { useLastRegion } from '../../stores/lastRegion';
import RegionRankings from './RegionRankings';

const chooseRegion = (regionCode, region) =>
  useLastRegion.setState({
    regionCode,
    ...(region?.level === 'dong' && { dongCode: regionCode }),
  });

const PricesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { regionCode, type } = useLastRegion();
  const prices = useApiQuery(['prices', regionCode, type], call =>
    fetchRegionPrices({ dongCode: regionCode, type }, call),
  );
  const openComplex = (complexId, areaType) =>
    navigation.navigate('Complex', {
      complexId,
      ...(areaType && { areaType }),
    });

  return (
    <TabScreen
      title={t('common.tabs.Prices')}
      action={
        <Button
          compact
          variant="secondary"
          icon="options"
          title={t('finder.title')}
          onPress={() => navigation.navigate('Finder')}
        />
      }
      overlap={<ComplexSearchBox value={text} onChangeText={setText} />}
    >
      {text.trim() ? (
        <Body key="matches">
          <ComplexMatches text={text} onPick={({ id }) => openComplex(id)} />
        </Body>
      ) : (
        <Body>
          <RegionPicker
            anyLevel
            optional
            placeholder={t('prices.nationwide')}
            value={regionCode}
            onChange={chooseRegion}
          />
          <ChoiceChips
            label={t('prices.type')}
            options={RANKED_TYPES.map(value => ({
              value,
              label: t(`common.propertyType.${value}`),
            }))}
            value={type}
            onChange={chosen => useLastRegion.setState({ type: chosen })}
          />
          <QueryState query={prices}>
            {data => <RegionRankings prices={data} onOpen={openComplex} />}
          </QueryState>
        </Body>
      )}
    </TabScreen>
  );
};

export default PricesScreen;
