// The government's file layouts: for each column, how a record fills it.

const regionOf = ({ province, district, name }) =>
  `${province} ${district} ${name}`;
const lotOf = ({ mainLot, subLot }) =>
  subLot ? `${mainLot}-${subLot}` : mainLot;
const addressOf = complex => `${regionOf(complex.dong)} ${lotOf(complex)}`;
const padded = (number, width) => String(number).padStart(width, '0');
const grouped = new Intl.NumberFormat('en-US').format;
const manwon = ({ priceKrw }) => grouped(Math.round(priceKrw / 10_000));

const dealLayout = type => ({
  NO: (deal, line) => line,
  시군구: ({ complex }) => regionOf(complex.dong),
  번지: ({ complex }) => lotOf(complex),
  본번: ({ complex }) => padded(complex.mainLot, 4),
  부번: ({ complex }) => padded(complex.subLot, 4),
  [type === 'villa' ? '건물명' : '단지명']: ({ complex }) => complex.name,
  '전용면적(㎡)': deal => deal.areaM2.toFixed(4),
  계약년월: deal => deal.date.slice(0, 7).replace('-', ''),
  계약일: deal => deal.date.slice(8),
  층: deal => deal.floor,
  건축년도: ({ complex }) => complex.completionYear,
  도로명: ({ complex }) => complex.road,
});

export const saleLayout = type => ({
  ...dealLayout(type),
  '거래금액(만원)': manwon,
  매수자: () => '개인',
  매도자: () => '개인',
  해제사유발생일: deal =>
    deal.cancelled ? deal.date.replaceAll('-', '') : '-',
  거래유형: deal => (deal.direct ? '직거래' : '중개거래'),
  중개사소재지: deal => (deal.direct ? '-' : deal.complex.dong.district),
});

export const rentLayout = type => ({
  ...dealLayout(type),
  전월세구분: () => '전세',
  '보증금(만원)': manwon,
  '월세금(만원)': () => 0,
  계약기간: () => '-',
  계약구분: deal => (deal.renewal ? '갱신' : '신규'),
  '갱신요구권 사용': () => '-',
});

export const legalDongLayout = {
  법정동코드: ([code]) => code,
  법정동명: ([, name]) => name,
  폐지여부: () => '존재',
};

export const legalDongRecords = dongs =>
  new Map(
    dongs.flatMap(dong => [
      [dong.code.slice(0, 2).padEnd(10, '0'), dong.province],
      [
        dong.code.slice(0, 5).padEnd(10, '0'),
        `${dong.province} ${dong.district}`,
      ],
      [dong.code, regionOf(dong)],
    ]),
  );

export const coordinateLayout = {
  주소: addressOf,
  위도: place => place.lat.toFixed(6),
  경도: place => place.lng.toFixed(6),
};

export const registerLayout = {
  단지고유번호: complex =>
    `${complex.dong.code.slice(0, 5)}1${padded(complex.serial, 8)}`,
  필지고유번호: complex =>
    `${complex.dong.code}1${padded(complex.mainLot, 4)}${padded(complex.subLot, 4)}`,
  주소: addressOf,
  단지명_공시가격: complex => complex.name,
  단지명_건축물대장: complex => complex.name,
  단지명_도로명주소: complex => complex.name,
  단지종류: complex => (complex.type === 'apartment' ? 1 : 3),
  동수: complex => complex.buildings,
  세대수: complex => complex.households,
  사용승인일: complex => `${complex.completionYear}-06-30`,
};

export const schoolLayout = {
  학교ID: (school, line) => `S${padded(line, 9)}`,
  학교명: school => `${school.name} 예시초등학교`,
  학교급구분: () => '초등학교',
  운영상태: () => '운영',
  소재지지번주소: regionOf,
  위도: coordinateLayout.위도,
  경도: coordinateLayout.경도,
  데이터기준일자: school => school.asOf,
};

export const assessedLayout = year => ({
  기준연도: () => year,
  기준월: () => 1,
  법정동코드: ({ complex }) => complex.dong.code,
  도로명주소: ({ complex: { dong, road } }) =>
    `${dong.province} ${dong.district} ${road}`,
  시도: ({ complex }) => complex.dong.province,
  시군구: ({ complex }) => complex.dong.district,
  읍면: () => '',
  동리: ({ complex }) => complex.dong.name,
  특수지코드: () => 0,
  본번: ({ complex }) => complex.mainLot,
  부번: ({ complex }) => complex.subLot,
  특수지명: () => '',
  단지명: ({ complex }) => complex.name,
  동명: home => (home.complex.type === 'villa' ? '' : 100 + home.building),
  호명: home => home.unit,
  전용면적: home => home.areaM2,
  공시가격: home => home.priceKrw,
  단지코드: ({ complex }) => complex.serial,
  동코드: home => home.building,
  호코드: home => home.unit,
  건축물대장PK: (home, line) => 1_000_000_000 + line,
});
