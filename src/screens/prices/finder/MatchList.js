import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, PagedList } from '../../../components';
import { useFormat } from '../../../hooks';
import MatchCard from './MatchCard';

const renderMatch = ({ item }) => <MatchCard complex={item} />;

const MatchList = ({ query, count, onEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      query={query}
      renderItem={renderMatch}
      header={
        count > 0 && (
          <AppText variant="strong" color="soft">
            {t('finder.count', { count, shown: format.count(count) })}
          </AppText>
        )
      }
      empty={
        <EmptyState
          icon="search-outline"
          title={t('finder.none')}
          message={t('finder.noneAdvice')}
          action={{ title: t('finder.edit'), onPress: onEdit }}
        />
      }
    />
  );
};

export default MatchList;
