import { group, regions } from '../../rates/tableFields.js';

const FROM_OCTOBER_2025 = [
  '11', // 서울
  '41111', // 수원 장안
  '41115', // 수원 팔달
  '41117', // 수원 영통
  '41131', // 성남 수정
  '41133', // 성남 중원
  '41135', // 성남 분당
  '41173', // 안양 동안
  '41210', // 광명
  '41290', // 과천
  '41430', // 의왕
  '41450', // 하남
  '41465', // 용인 수지
];

export const regulatedAreas = {
  title: { en: 'Regulated areas', ko: '조정대상지역' },
  schema: group({ codes: regions(['Regulated areas', '조정대상지역']) }),
  editions: [
    {
      effectiveFrom: '2023-01-01',
      // 용산, 서초, 강남, 송파
      values: { codes: ['11170', '11650', '11680', '11710'] },
    },
    { effectiveFrom: '2025-10-16', values: { codes: FROM_OCTOBER_2025 } },
    {
      effectiveFrom: '2026-07-01',
      // 구리, 용인 기흥, 화성 동탄
      values: { codes: [...FROM_OCTOBER_2025, '41310', '41463', '41597'] },
    },
  ],
};
