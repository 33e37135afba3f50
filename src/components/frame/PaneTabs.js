import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { PaneShownContext } from '../../hooks/useIsShown';
import Segments from '../controls/Segments';
import TabScreen from './TabScreen';

// Mounted when first shown and then only hidden, so what was typed stays.
const Pane = ({ shown, children }) => {
  const [visited, setVisited] = useState(shown);
  if (shown && !visited) {
    setVisited(true);
  }
  return (
    <PaneShownContext.Provider value={shown}>
      <View
        aria-hidden={!shown}
        collapsable={false}
        style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
      >
        {visited && children}
      </View>
    </PaneShownContext.Provider>
  );
};

// A tab's root with segments. `panes` are { value, label, content }, and the
// route's `pane` parameter chooses one.
const PaneTabs = ({ title, panes }) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const current = panes.find(pane => pane.value === params?.pane) ?? panes[0];

  const choose = pane => {
    Keyboard.dismiss();
    navigation.setParams({ pane });
  };

  return (
    <TabScreen
      title={title}
      overlap={
        <Segments
          label={title}
          options={panes}
          value={current.value}
          onChange={choose}
        />
      }
    >
      <View style={styles.panes}>
        {panes.map(pane => (
          <Pane key={pane.value} shown={pane === current}>
            {pane.content}
          </Pane>
        ))}
      </View>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1 },
  // On a phone it keeps its size, or a list would measure its rows as 0 high
  // and mount them all.
  hidden: Platform.select({
    web: { display: 'none' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});

export default PaneTabs;
