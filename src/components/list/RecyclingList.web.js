import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useIsShown } from '../../hooks/useIsShown';

// In a browser a covered list measures its rows as 0 high, and so mounts them
// all. It therefore exists only while shown, and reopens where it was left.
const RecyclingList = props => {
  const list = useRef(null);
  const place = useRef(null);

  const rememberPlace = ({ nativeEvent }) => {
    const index = list.current?.getFirstVisibleIndex();
    const row = index >= 0 && list.current.getLayout(index);
    if (row) {
      const rowTop = row.y + list.current.getFirstItemOffset();
      place.current = {
        index,
        viewOffset: nativeEvent.contentOffset.y - rowTop,
      };
    }
  };

  const returnToPlace = () => {
    if (place.current?.index < props.data.length) {
      list.current?.scrollToIndex({ ...place.current, animated: false });
    }
  };

  return (
    useIsShown() && (
      <FlashList
        ref={list}
        tabIndex={0}
        onScroll={rememberPlace}
        onLoad={returnToPlace}
        {...props}
      />
    )
  );
};

export default RecyclingList;
