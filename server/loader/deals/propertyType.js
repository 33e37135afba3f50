import { headingKey } from '../files/recognise.js';
import { Refusal } from '../problems.js';

const TYPE_BY_NAME = new Map([
  ['아파트', 'apartment'],
  ['오피스텔', 'officetel'],
  ['연립다세대', 'villa'],
]);

export const notCovered = name =>
  `This file holds ${name} deals. Only apartments, officetels and villas (연립다세대) are covered`;

const typeByNotice = notice => {
  const name = /실거래 ?구분\s*:\s*([가-힣/ ]+)/
    .exec(notice)?.[1]
    .replace(/[/ ]/g, '');
  if (name && !TYPE_BY_NAME.has(name)) {
    throw new Refusal('unsupported', notCovered(name));
  }
  return TYPE_BY_NAME.get(name);
};

// Headings that only one type's downloads have, once those before it are ruled out.
const TELLING_COLUMNS = {
  villa: ['대지권면적(㎡)', '대지권면적', '건물명'],
  officetel: ['매수'],
  apartment: ['동', '등기일자', '등기신청일자', '주택유형'],
};

const typeByColumns = headings =>
  Object.keys(TELLING_COLUMNS).find(type =>
    TELLING_COLUMNS[type].some(each => headings.includes(headingKey(each))),
  );

// The file's own word comes first, so one answer can serve a mixed folder.
export const propertyType = (table, answer) => {
  const type =
    typeByNotice(table.notice) ??
    typeByColumns(table.header.map(headingKey)) ??
    answer;
  if (!type) {
    throw new Refusal(
      'type_needed',
      'The file does not say whether it holds apartments, officetels or villas. Load it again and name the type (--type)',
    );
  }
  return type;
};
