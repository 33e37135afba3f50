import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import Card from './Card';
import MenuRow from './MenuRow';

// A card that opens. `forceOpen` holds it open, as when a field inside has an error.
const Fold = ({
  title,
  caption,
  icon,
  startOpen = false,
  forceOpen,
  children,
}) => {
  const [opened, setOpened] = useState(startOpen);
  if (forceOpen && !opened) {
    setOpened(true);
  }
  return (
    <Card style={styles.card}>
      <MenuRow
        title={title}
        caption={caption}
        icon={icon}
        trailingIcon={opened ? 'chevron-up' : 'chevron-down'}
        aria-expanded={opened}
        onPress={() => setOpened(!opened)}
      />
      {opened && <View style={styles.body}>{children}</View>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  body: { gap: space.lg, paddingBottom: space.sm },
});

export default Fold;
