import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REGISTER_QUESTIONS } from '../../../../../domain/jeonseForm';
import { Card, MenuRow, Note } from '../../../../components';
import { useFormat, useOffline } from '../../../../hooks';
import { unitName } from '../useCheckWords';
import RegisterSheet from './RegisterSheet';
import UnitSheet from './UnitSheet';

// The optional inputs. `refine(changes)` checks again with them.
const Refinements = ({ result, refine }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const [open, setOpen] = useState(null);
  const { unit, lowestAssessedKrw, highestAssessedKrw } = result;
  const range = t(unit ? 'jeonse.unit.range' : 'jeonse.unit.lowestUsed', {
    lowest: format.exactWon(lowestAssessedKrw),
    highest: format.exactWon(highestAssessedKrw),
  });
  // A shop let as a home can have the same area as the homes above it.
  const onePrice = t(unit ? 'jeonse.unit.listed' : 'jeonse.unit.confirm');
  const sheet = {
    result,
    onClose: () => setOpen(null),
    onApply: async changes => {
      await refine(changes);
      setOpen(null);
    },
  };

  return (
    <Card>
      <MenuRow
        icon="document-text"
        title={t('jeonse.register.title')}
        caption={t('jeonse.register.progress', {
          answered: REGISTER_QUESTIONS.filter(name => result[name] !== null)
            .length,
          asked: REGISTER_QUESTIONS.length,
        })}
        disabled={offline}
        onPress={() => setOpen('register')}
      />
      <MenuRow
        icon="business"
        title={unit ? unitName(unit) : t('jeonse.unit.title')}
        caption={lowestAssessedKrw < highestAssessedKrw ? range : onePrice}
        disabled={offline}
        onPress={() => setOpen('unit')}
      />
      {result.levelDependsOnUnit && !unit && (
        <Note>{t('jeonse.unit.decides')}</Note>
      )}
      {open === 'register' && <RegisterSheet {...sheet} />}
      {open === 'unit' && <UnitSheet {...sheet} />}
    </Card>
  );
};

export default Refinements;
