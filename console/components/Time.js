import { timeText } from '../hooks/useWording';

// A line may break between the date and the time, but inside neither.
const Time = ({ at }) => {
  const [date, time] = timeText(at).split(' ');
  return (
    <time dateTime={at}>
      <span className="whole">{date}</span> <small>{time}</small>
    </time>
  );
};

export default Time;
