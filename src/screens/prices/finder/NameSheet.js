import { useTranslation } from 'react-i18next';
import { savedFilterForm } from '../../../../domain/finder';
import {
  Body,
  Button,
  Form,
  Sheet,
  SubmitButton,
  TextField,
} from '../../../components';
import { useForm } from '../../../hooks';

const HEIGHT = 380;

const nameForm = savedFilterForm.pick(['name']);

// Asks for a filter's name. `onMakeRoom` is offered once the limit is met.
const NameSheet = ({ title, name = '', onSave, onMakeRoom, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: nameForm,
    initialValues: { name },
    saves: true,
    onSubmit: values => onSave(values.name).then(onClose),
  });
  const makeRoom = () => {
    form.setStatus(undefined);
    onMakeRoom();
  };
  return (
    <Sheet visible title={title} height={HEIGHT} onClose={onClose}>
      <Form form={form}>
        <Body>
          <TextField
            autoFocus
            name="name"
            label={t('finder.name')}
            enterKeyHint="done"
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton title={t('common.save')} />
          {form.status?.error.code === 'filter_limit' && (
            <Button
              compact
              variant="text"
              title={t('finder.manage')}
              onPress={makeRoom}
            />
          )}
        </Body>
      </Form>
    </Sheet>
  );
};

export default NameSheet;
