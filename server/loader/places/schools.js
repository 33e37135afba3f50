import { dateCell, isEmptyCell, textCell } from '../cells.js';
import { publishChange } from '../complexes/publishChange.js';
import { stageChange } from '../complexes/stageChange.js';
import { storeRows, sweepRows } from '../storeRows.js';
import { positionCells } from './addresses.js';

const openElementarySchool = (row, at) => {
  const isElementary =
    textCell(row.cell(at.level), '학교급구분') === '초등학교';
  const isOpen = ['', '운영'].includes(
    textCell(row.cell(at.state), '운영상태'),
  );
  return isElementary && isOpen
    ? {
        ...positionCells(row.cell(at.lat), row.cell(at.lng)),
        authority: textCell(row.cell(at.authority), '교육지원청명'),
        asOf: isEmptyCell(row.cell(at.asOf))
          ? ''
          : dateCell(row.cell(at.asOf), '데이터기준일자'),
      }
    : undefined;
};

export const schoolsReader = {
  kind: 'schools',
  title: 'the list of schools',
  columns: {
    level: ['학교급구분'],
    lat: ['위도'],
    lng: ['경도'],
    name: ['학교명'],
  },
  optionalColumns: {
    state: ['운영상태'],
    authority: ['교육지원청명'],
    asOf: ['데이터기준일자'],
  },
  async stage(job, table) {
    const added = await storeRows(
      job,
      'schools',
      ['authority', 'asOf', 'lat', 'lng'],
      table.read(row => openElementarySchool(row, table.at)),
    );
    return { ...(await stageChange(job)), added };
  },
  remove: stageChange,
  publish: publishChange,
  sweep: sweepRows('schools'),
};
