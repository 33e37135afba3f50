// A rough Seoul to stand the sample on: each dong gets the ground nearest to
// its centre, and the river and two subway lines are drawn through landmarks.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Delaunay } from 'd3-delaunay';
import clipping from 'polygon-clipping';

const points = text =>
  text.split(', ').map(pair => pair.split(' ').map(Number));

const CITY_LIMIT = points(
  '126.77 37.55, 126.80 37.60, 126.86 37.575, 126.90 37.60, 126.91 37.645, 126.95 37.655, 126.98 37.635, 127.01 37.695, 127.09 37.69, 127.115 37.61, 127.105 37.56, 127.175 37.58, 127.18 37.545, 127.145 37.515, 127.16 37.495, 127.12 37.462, 127.06 37.43, 127.03 37.46, 126.99 37.46, 126.91 37.435, 126.875 37.48, 126.82 37.477, 126.82 37.535',
);
const RIVER = points(
  '126.80 37.605, 126.84 37.581, 126.875 37.560, 126.90 37.544, 126.93 37.537, 126.947 37.523, 126.96 37.515, 126.985 37.511, 127.003 37.519, 127.02 37.535, 127.035 37.537, 127.06 37.528, 127.08 37.522, 127.10 37.529, 127.112 37.545, 127.122 37.562, 127.15 37.573, 127.18 37.588',
);
const RIVER_HALF_WIDTH = 0.0035;

const SUBWAY = [
  {
    line_name: '2호선',
    color: '#00A84D',
    stops:
      '시청 126.977 37.564, 을지로3가 126.992 37.566, 신당 127.018 37.566, 왕십리 127.037 37.561, 성수 127.056 37.545, 강변 127.095 37.535, 잠실 127.100 37.513, 삼성 127.063 37.509, 강남 127.028 37.498, 사당 126.982 37.477, 신림 126.930 37.484, 대림 126.895 37.493, 신도림 126.891 37.509, 당산 126.902 37.534, 홍대입구 126.924 37.557, 신촌 126.937 37.555, 충정로 126.964 37.560, 시청 126.977 37.564',
  },
  {
    line_name: '4호선',
    color: '#00A5DE',
    stops:
      '노원 127.063 37.656, 수유 127.026 37.638, 길음 127.025 37.603, 혜화 127.002 37.582, 동대문 127.010 37.571, 명동 126.986 37.561, 서울역 126.972 37.554, 이촌 126.974 37.522, 동작 126.980 37.503, 남태령 126.989 37.464',
  },
];

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

const boundaries = dongs => {
  const voronoi = Delaunay.from(
    dongs,
    dong => dong.lng,
    dong => dong.lat,
  ).voronoi([126, 37, 128, 38]);
  const cells = dongs.map((dong, index) =>
    clipping.intersection([voronoi.cellPolygon(index)], [CITY_LIMIT]),
  );
  const districts = new Map(
    dongs.map(dong => [dong.code.slice(0, 5), dong.district]),
  );
  return {
    dongs: dongs.map(({ code, name }, index) =>
      feature('MultiPolygon', cells[index], {
        EMD_CD: code.slice(0, 8),
        EMD_KOR_NM: name,
      }),
    ),
    districts: [...districts].map(([code, name]) =>
      feature(
        'MultiPolygon',
        clipping.union(
          ...cells.filter((cell, index) => dongs[index].code.startsWith(code)),
        ),
        { SIG_CD: code, SIG_KOR_NM: name },
      ),
    ),
  };
};

const water = () => {
  const bank = side =>
    RIVER.map(([lng, lat]) => [lng, lat + side * RIVER_HALF_WIDTH]);
  return [
    feature('Polygon', [[...bank(-1), ...bank(1).reverse(), bank(-1)[0]]], {
      UCB: '4210',
    }),
  ];
};

const subway = () => {
  const layers = { lines: [], stations: [] };
  for (const { stops, ...line } of SUBWAY) {
    const stations = stops.split(', ').map(stop => {
      const [name, ...position] = stop.split(' ');
      return feature('Point', position.map(Number), {
        name,
        color: line.color,
      });
    });
    layers.lines.push(
      feature(
        'LineString',
        stations.map(station => station.geometry.coordinates),
        line,
      ),
    );
    layers.stations.push(...stations);
  }
  return layers;
};

export const writeSchematicBackdrop = async (folder, dongs) => {
  const layers = { ...boundaries(dongs), water: water(), ...subway() };
  for (const [name, features] of Object.entries(layers)) {
    await writeFile(
      path.join(folder, `sample-${name}.geojson`),
      JSON.stringify({ type: 'FeatureCollection', attribution: '', features }),
    );
  }
};
