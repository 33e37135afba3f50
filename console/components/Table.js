import { useTranslation } from 'react-i18next';

// `columns` maps a heading's key, under `columns.` in the strings, to a function
// that draws its cell. Those named in `numbers` are set flush right. On a
// narrow screen each row becomes a card, headed by its first cell.
const Table = ({ label, columns, numbers = [], rows, empty }) => {
  const { t } = useTranslation();
  if (rows.length === 0) {
    return <p className="empty">{empty}</p>;
  }
  const classOf = name =>
    `${name}-column ${numbers.includes(name) || name === 'actions' ? 'right' : ''}`;
  return (
    <div className="scroller" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {Object.keys(columns).map(name => (
              <th key={name} scope="col" className={classOf(name)}>
                {t(`columns.${name}`)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={row.id ?? `row ${index}`}>
              {Object.entries(columns).map(([name, cell]) => (
                <td
                  key={name}
                  className={classOf(name)}
                  data-heading={t(`columns.${name}`)}
                >
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
};

export default Table;
