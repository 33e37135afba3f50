// Files spell one region in several ways. Its key is the same for all of them.
const PROVINCE =
  /^(?:(서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|[충전경][남북])|(서울|부산|대구|인천|대전|울산|세종)시|(.{2,}?)(?:특별자치[시도]|특별시|광역시|직할시|도))$/;

// 전라북도, 전북특별자치도 and 전북 are all 전북. Other words give undefined.
export const provinceKey = word =>
  PROVINCE.exec(word)
    ?.findLast(Boolean)
    .replace(/^(충|전|경)[청라상]/, '$1');

// Ends in a space, so that a region's key starts with those of the regions above
// it. Older deal files write 수원시 영통구 as 수원영통구.
export const regionKey = fullName => {
  const [province, ...rest] = fullName.split(' ');
  return `${[provinceKey(province) ?? province, ...rest].join(' ')} `.replace(
    /^(경기|[충전경][남북]) (\S{2})(\S+구) /,
    '$1 $2시 $3 ',
  );
};

// A city's dongs keep their lots when it is divided into districts.
export const withoutCityDistrict = key => key.replace(/(시) \S+구 /, '$1 ');

export const lastWord = name => name.slice(name.lastIndexOf(' ') + 1);
