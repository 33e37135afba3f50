import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Icon, Row, Tag } from '../../components';
import { radius, space, themedStyles } from '../../constants/theme';
import { askToSignIn } from '../../stores/session';

const ProfileCard = ({ user }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View style={styles.avatar}>
          <Icon
            name={user ? 'person' : 'person-outline'}
            size={26}
            color="link"
          />
        </View>
        <View style={styles.words}>
          <Row wrap>
            <AppText variant="section" style={styles.name}>
              {user?.displayName ?? t('account.guest')}
            </AppText>
            {user && <Tag tone="info" title={t(`account.role.${user.role}`)} />}
          </Row>
          <AppText color="soft">
            {user?.email ?? t('account.ways.signIn.lead')}
          </AppText>
        </View>
      </Row>
      {!user && <Button title={t('common.signIn')} onPress={askToSignIn} />}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { gap: space.lg },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.wash,
  },
  words: { flex: 1 },
  name: { flexShrink: 1 },
}));

export default ProfileCard;
