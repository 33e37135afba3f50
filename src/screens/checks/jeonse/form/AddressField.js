import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Card,
  Field,
  MenuRow,
  SearchBox,
  useFormField,
  useReveal,
} from '../../../../components';
import { space } from '../../../../constants/theme';
import AddressMatches, { addressRow } from './AddressMatches';

const MAX_SEARCH_LENGTH = 200;

const AddressField = ({ startAddress, startText = '' }) => {
  const { t } = useTranslation();
  const { error, setValue } = useFormField('addressKey');
  const { submitCount } = useFormikContext();
  const [{ text, typedAtSubmit }, setTyped] = useState({
    text: startText,
    typedAtSubmit: 0,
  });
  const [chosen, setChosen] = useState(startAddress);
  const [reopened, setReopened] = useState(false);
  const reveal = useReveal();
  const frame = useRef(null);

  const pick = address => {
    Keyboard.dismiss();
    setChosen(address);
    setValue(address.addressKey);
  };
  const reopen = () => {
    setChosen(undefined);
    setValue('');
    setTyped({ text, typedAtSubmit: submitCount });
    setReopened(true);
  };

  return (
    <View ref={frame}>
      <Field label={t('jeonse.form.address')} error={error}>
        {chosen ? (
          <Card style={styles.chosen}>
            <MenuRow
              {...addressRow(chosen)}
              icon="home"
              trailingIcon="search"
              accessibilityHint={t('jeonse.search.change')}
              onPress={reopen}
            />
          </Card>
        ) : (
          <SearchBox
            label={t('jeonse.form.address')}
            placeholder={t('jeonse.search.placeholder')}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus={reopened}
            value={text}
            onChangeText={next =>
              setTyped({ text: next, typedAtSubmit: submitCount })
            }
          />
        )}
      </Field>
      {!chosen && Boolean(text.trim()) && (
        <View
          style={styles.matches}
          // The matches would otherwise open behind the keyboard.
          onLayout={() => Keyboard.isVisible() && reveal(frame.current)}
        >
          <AddressMatches
            text={text.trim()}
            refused={submitCount > typedAtSubmit}
            onPick={pick}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chosen: { paddingVertical: space.sm },
  matches: { gap: space.md, paddingTop: space.md },
});

export default AddressField;
