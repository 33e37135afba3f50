import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, MenuRow } from '../../components';
import { useSave } from '../../hooks';
import { deleteAccount, signOut } from '../../services/account';

const SecurityMenu = ({ user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useSave(deleteAccount, {
    confirm: {
      title: t('account.deletion.title'),
      message: t(`account.deletion.loses.${user.role}`),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
    done: t('account.deletion.done'),
  });

  return (
    <Card>
      <MenuRow
        icon="key"
        title={t('account.changePassword')}
        onPress={() => navigation.navigate('PasswordChange')}
      />
      <MenuRow
        icon="log-out"
        title={t('account.signOut')}
        trailingIcon={null}
        onPress={signOut}
      />
      <MenuRow
        icon="trash"
        tone="danger"
        title={t('account.deleteAccount')}
        trailingIcon={null}
        disabled={deletion.disabled}
        onPress={deletion.save}
      />
    </Card>
  );
};

export default SecurityMenu;
