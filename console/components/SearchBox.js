import { useTranslation } from 'react-i18next';
import Button from './Button';

const SearchBox = ({ label, onSearch }) => {
  const { t } = useTranslation();
  const search = event => {
    event.preventDefault();
    onSearch(event.currentTarget.elements.q.value.trim() || undefined);
  };
  return (
    <form role="search" className="control" onSubmit={search}>
      <input
        name="q"
        type="search"
        size={32}
        maxLength={200}
        aria-label={label}
        placeholder={label}
        onChange={({ target }) => !target.value && onSearch(undefined)}
      />
      <Button type="submit">{t('search')}</Button>
    </form>
  );
};

export default SearchBox;
