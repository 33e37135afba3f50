// Draws a rate table's form from its schema's description.
import { useField } from 'formik';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { useWording } from '../../hooks/useWording';
import RegionList from './RegionList';
import WonField from './WonField';

const UNITS = { percent: '%', area: 'm²' };

const Cell = ({ shape, ...field }) => {
  const { t, language } = useWording();
  const { kind, options } = shape.meta;
  if (kind === 'won') {
    return (
      <WonField
        {...field}
        placeholder={shape.nullable ? t('rates.noLimit') : undefined}
      />
    );
  }
  if (kind === 'choice') {
    return (
      <Field {...field} as="select">
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label[language]}
          </option>
        ))}
      </Field>
    );
  }
  return kind === 'date' ? (
    <Field {...field} type="date" />
  ) : (
    <Field {...field} inputMode="decimal" unit={UNITS[kind]} />
  );
};

const Bands = ({ shape, path }) => {
  const { t, language } = useWording();
  const [{ value: bands }, , { setValue }] = useField(path);
  const columns = Object.entries(shape.innerType.fields);
  const bandName = index => t('rates.band', { number: index + 1 });
  const addAfter = index =>
    setValue(bands.toSpliced(index + 1, 0, { fromKrw: bands[index].toKrw }));
  return (
    <div className="scroller">
      <table className="bands">
        <thead>
          <tr>
            {columns.map(([key, { meta }]) => (
              <th key={key} scope="col">
                {meta.label[language]}
              </th>
            ))}
            <th scope="col" className="right">
              {t('columns.actions')}
            </th>
          </tr>
        </thead>
        <tbody>
          {bands.map((band, index) => (
            <tr key={index}>
              {columns.map(([key, column]) => (
                <td key={key} data-heading={column.meta.label[language]}>
                  <Cell
                    bare
                    shape={column}
                    name={`${path}[${index}].${key}`}
                    label={`${bandName(index)}: ${column.meta.label[language]}`}
                  />
                </td>
              ))}
              <td className="actions-column">
                <div className="actions">
                  <Button
                    about={bandName(index)}
                    onClick={() => addAfter(index)}
                  >
                    {t('rates.addBelow')}
                  </Button>
                  <Button
                    about={bandName(index)}
                    disabled={bands.length === 1}
                    onClick={() => setValue(bands.toSpliced(index, 1))}
                  >
                    {t('remove')}
                  </Button>
                </div>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
};

const TableFields = ({ shape, path }) => {
  const { language } = useWording();
  const parts = { group: TableFields, bands: Bands, regions: RegionList };
  return (
    <div className="fields">
      {Object.entries(shape.fields).map(([key, field]) => {
        const Part = parts[field.meta.kind];
        const label = field.meta.label[language];
        return Part ? (
          <fieldset key={key}>
            <legend>{label}</legend>
            <Part shape={field} path={`${path}.${key}`} />
          </fieldset>
        ) : (
          <Cell key={key} shape={field} name={`${path}.${key}`} label={label} />
        );
      })}
    </div>
  );
};

export default TableFields;
