const FACES = {
  400: 'Pretendard-Regular',
  600: 'Pretendard-SemiBold',
  700: 'Pretendard-Bold',
  800: 'Pretendard-ExtraBold',
};

// Android finds a bundled face by its file name and iOS by its PostScript
// name. A fontWeight beside it would send Android to the system font.
export const font = weight => ({ fontFamily: FACES[weight] });
