import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList } from '../../components';
import ListingRow from '../../components/ListingRow';
import ListingActionsSheet from './ListingActionsSheet';
import ListingButtons from './ListingButtons';

// The office's own listings, each with its `Details` and the ways to change it.
const ManagedListings = ({ Details, emptyTitle, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(null);
  return (
    <>
      <PagedList
        empty={
          <EmptyState
            icon="home-outline"
            title={emptyTitle}
            action={{
              title: t('agent.form.new'),
              onPress: () => navigation.navigate('ListingForm'),
            }}
          />
        }
        renderItem={({ item }) => (
          <ListingRow listing={item}>
            <Details listing={item} />
            <ListingButtons listing={item} onMore={setChosen} />
          </ListingRow>
        )}
        {...props}
      />
      {chosen && (
        <ListingActionsSheet listing={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
};

export default ManagedListings;
