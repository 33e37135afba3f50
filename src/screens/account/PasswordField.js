import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../components';

const PasswordField = ({ isNew, ...props }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('account.passwordHint') : undefined}
      accessory={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          variant="plain"
          color="muted"
          label={shown ? t('account.hidePassword') : t('account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
