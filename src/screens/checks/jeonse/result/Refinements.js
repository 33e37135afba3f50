import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFECTS } from '../../../../../domain/jeonse';
import { Card, MenuRow, Note } from '../../../../components';
import { useFormat, useOffline } from '../../../../hooks';
import { unitName } from '../useCheckWords';
import RegisterSheet from './RegisterSheet';
import UnitSheet from './UnitSheet';

const QUESTIONS = ['seniorClaimsKrw', ...DEFECTS];

// The optional inputs. `refine(changes)` checks again with them.
const Refinements = ({ result, refine }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const [open, setOpen] = useState(null);
  const { unit, lowestAssessedKrw, highestAssessedKrw } = result;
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
          answered: QUESTIONS.filter(name => result[name] !== null).length,
          asked: QUESTIONS.length,
        })}
        disabled={offline}
        onPress={() => setOpen('register')}
      />
      {lowestAssessedKrw < highestAssessedKrw && (
        <MenuRow
          icon="business"
          title={unit ? unitName(unit) : t('jeonse.unit.title')}
          caption={t(unit ? 'jeonse.unit.range' : 'jeonse.unit.lowestUsed', {
            lowest: format.exactWon(lowestAssessedKrw),
            highest: format.exactWon(highestAssessedKrw),
          })}
          disabled={offline}
          onPress={() => setOpen('unit')}
        />
      )}
      {result.levelDependsOnUnit && !unit && (
        <Note>{t('jeonse.unit.decides')}</Note>
      )}
      {open === 'register' && (
        <RegisterSheet questions={QUESTIONS} {...sheet} />
      )}
      {open === 'unit' && <UnitSheet {...sheet} />}
    </Card>
  );
};

export default Refinements;
