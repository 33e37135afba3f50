import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SAVED_FILTERS } from '../../../../domain/finder';
import {
  AppText,
  EmptyState,
  PagedList,
  Screen,
  SignInGate,
} from '../../../components';
import { renameFilter } from '../../../services/filters';
import NameSheet from './NameSheet';
import SavedFilterCard from './SavedFilterCard';
import { useSavedFilters } from './useSavedFilters';

const SavedFiltersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useSavedFilters();
  const [renaming, setRenaming] = useState(null);
  const used = query.items.length;
  return (
    <Screen title={t('account.savedFilters')}>
      <SignInGate message={t('finder.signIn')}>
        <PagedList
          query={query}
          header={
            used > 0 && (
              <AppText variant="strong" color="soft">
                {t('finder.used', { used, max: MAX_SAVED_FILTERS })}
              </AppText>
            )
          }
          renderItem={({ item }) => (
            <SavedFilterCard
              filter={item}
              onOpen={() =>
                navigation.navigate('Finder', { filterId: item.id })
              }
              onRename={() => setRenaming(item)}
            />
          )}
          empty={
            <EmptyState
              icon="bookmark-outline"
              title={t('finder.noneSaved')}
              message={t('finder.noneSavedAdvice')}
              action={{
                title: t('finder.title'),
                onPress: () => navigation.navigate('Finder'),
              }}
            />
          }
        />
      </SignInGate>
      {renaming && (
        <NameSheet
          title={t('finder.renameTitle')}
          name={renaming.name}
          onSave={name => renameFilter(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
    </Screen>
  );
};

export default SavedFiltersScreen;
