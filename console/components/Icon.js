import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

const Icon = ({ name }) => (
  <span
    className="icon"
    aria-hidden
    data-glyph={String.fromCodePoint(glyphs[name])}
  />
);

export default Icon;
