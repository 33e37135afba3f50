// How each thing is drawn, for the plot and its legend alike.

export const kindColor = (colors, kind) =>
  kind === 'jeonse' ? colors.call : colors.glow;

export const dotLook = (colors, { kind, direct }) => ({
  stroke: kindColor(colors, kind),
  strokeWidth: direct ? 1.5 : 0,
  fill: direct ? colors.card : kindColor(colors, kind),
});

export const levelLook = (colors, { emphasis }) =>
  emphasis
    ? { stroke: colors.text, strokeWidth: 2 }
    : { stroke: colors.muted, strokeWidth: 1.5, strokeDasharray: '4 3' };

export const incompleteLook = colors => ({
  fill: colors.fieldEdge,
  fillOpacity: 0.18,
});
