import { useOverlays } from '../../stores/overlays';
import ConfirmDialog from './ConfirmDialog';
import Notice from './Notice';

const Overlays = () => {
  const { question, notice } = useOverlays();
  return (
    <>
      {notice && <Notice notice={notice} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
};

export default Overlays;
