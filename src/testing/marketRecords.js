// The marketplace's records, as the API gives them.

export const pageOf = (...items) => ({ items, next: null });

export const office = {
  id: 3,
  name: '새봄공인중개사사무소',
  registrationNo: '11110-2015-00040',
  phone: '02-123-4567',
  dongCodes: ['1111010100'],
  verified: true,
  state: 'verified',
  listingCount: 1,
};

export const listing = {
  id: 7,
  complexId: 1,
  complexName: '한빛마을',
  regionName: '서울특별시 종로구 청운동',
  type: 'apartment',
  areaM2: 84,
  floor: 10,
  rooms: 3,
  dealType: 'sale',
  priceKrw: 450_000_000,
  averageKrw: 500_000_000,
  discountPct: 10,
  estimate: null,
  status: 'active',
  updatedAt: '2026-05-25T00:00:00.000Z',
};

export const request = {
  id: 5,
  dongs: [{ name: '청운동' }],
  type: 'apartment',
  dealType: 'sale',
  budgetMin: 0,
  budgetMax: 500_000_000,
  areaMin: 59,
  areaMax: 85,
  status: 'open',
  closesOn: '2026-09-20',
};

export const proposal = {
  id: 9,
  status: 'sent',
  message: '남향입니다',
  available: true,
  office,
  listing,
  request,
};
