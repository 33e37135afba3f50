import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOverlays } from '../../stores/overlays';
import Row from '../content/Row';
import AppText from '../controls/AppText';
import Icon from '../controls/Icon';

const SHOWN_MS = 3000;
const FAILURE_SHOWN_MS = 7000;
const ABOVE_BOTTOM_BARS = 100;

const ShownNotice = ({ notice }) => {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BOTTOM_BARS;

  useAnnouncement(notice.message);
  useEffect(() => {
    const timer = setTimeout(
      () => useOverlays.setState({ notice: null }),
      notice.failed ? FAILURE_SHOWN_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <Row
      accessible
      role={notice.failed ? 'alert' : 'status'}
      style={[styles.notice, notice.failed && styles.failed, { bottom }]}
    >
      <Icon
        name={notice.failed ? 'warning' : 'checkmark-circle'}
        color="onFill"
      />
      <AppText variant="strong" color="onFill" style={styles.message}>
        {notice.message}
      </AppText>
    </Row>
  );
};

const Notice = () => {
  const notice = useOverlays(overlays => overlays.notice);
  return notice && <ShownNotice notice={notice} />;
};

const useStyles = themedStyles(colors => ({
  notice: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.slate,
    pointerEvents: 'none',
  },
  failed: { backgroundColor: colors.delete },
  message: { flex: 1 },
}));

export default Notice;
