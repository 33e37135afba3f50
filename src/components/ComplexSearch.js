import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApiQuery, useDebounced } from '../hooks';
import { searchComplexes } from '../services/complexes';
import { Card, EmptyState, MenuRow, QueryState, SearchBox } from '.';

const MAX_SEARCH_LENGTH = 100;

export const ComplexSearchBox = props => {
  const { t } = useTranslation();
  return (
    <SearchBox
      label={t('prices.search.label')}
      placeholder={t('prices.search.placeholder')}
      maxLength={MAX_SEARCH_LENGTH}
      {...props}
    />
  );
};

// `text` is never blank: mount this once something is typed.
export const ComplexMatches = ({ text, hideEmpty, onPick }) => {
  const { t } = useTranslation();
  const settled = useDebounced(text.trim());
  const query = useApiQuery(
    ['complexSearch', settled],
    call => searchComplexes(settled, call),
    { placeholderData: keepPreviousData, meta: { persist: false } },
  );

  const pick = complex => {
    Keyboard.dismiss();
    onPick(complex);
  };

  return (
    <QueryState compact query={query}>
      {({ items }) =>
        items.length ? (
          <Card>
            {items.map(complex => (
              <MenuRow
                key={complex.id}
                title={complex.name}
                caption={`${t(`common.propertyType.${complex.type}`)} · ${complex.regionName} ${complex.lot}`}
                onPress={() => pick(complex)}
              />
            ))}
          </Card>
        ) : (
          !hideEmpty && (
            <EmptyState
              compact
              title={t('prices.search.none')}
              message={t('prices.search.advice')}
            />
          )
        )
      }
    </QueryState>
  );
};

// The box with its matches under it, for use inside a Body.
const ComplexSearch = ({ onPick, ...props }) => {
  const [text, setText] = useState('');
  return (
    <>
      <ComplexSearchBox value={text} onChangeText={setText} {...props} />
      {Boolean(text.trim()) && <ComplexMatches text={text} onPick={onPick} />}
    </>
  );
};

export default ComplexSearch;
