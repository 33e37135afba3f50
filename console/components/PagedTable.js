import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Loaded from './Loaded';
import Table from './Table';

const PagedTable = ({ query, ...table }) => {
  const { t } = useTranslation();
  const list = useInfiniteQuery(query);
  return (
    <Loaded query={list}>
      {({ pages }) => (
        <>
          <Table {...table} rows={pages.flatMap(({ items }) => items)} />
          {list.hasNextPage && (
            <Button
              disabled={list.isFetching}
              onClick={() => list.fetchNextPage()}
            >
              {t('more')}
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
};

export default PagedTable;
