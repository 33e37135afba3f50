import { useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../controls/AppText';
import { useReveal } from '../frame/reveal';

// The label above a control and the error or hint under it. A refused
// submission scrolls to the first field with an error.
const Field = ({ label, hint, error, style, children }) => {
  const { submitCount, isSubmitting } = useFormikContext();
  const reveal = useReveal();
  const frame = useRef(null);
  const lastJudged = useRef(submitCount);
  useAnnouncement(error);

  useEffect(() => {
    if (!isSubmitting && lastJudged.current !== submitCount) {
      lastJudged.current = submitCount;
      if (error) {
        reveal(frame.current);
      }
    }
  }, [error, isSubmitting, reveal, submitCount]);

  return (
    <View ref={frame} style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="strong">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default Field;
