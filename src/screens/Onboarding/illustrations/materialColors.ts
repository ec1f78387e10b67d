/** Colours of the objects that the illustrations depict. */
export const materialColors = {
  plaster: '#F1E9DD',
  tileJoint: '#E2D8C9',
  cream: '#FBF8F2',
  sky: '#CDEBFB',
  leaf: '#7DBE6B',
  leafShade: '#569E58',
  oak: '#DDAE76',
  oakShade: '#BE8C55',
  floor: '#B08D68',
  cabinet: '#5C8672',
  cabinetShade: '#456A59',
  brass: '#B98A34',
  terracotta: '#D9764A',
  laserBeam: '#FF4D57',
  rubber: '#2B3749',
  shadow: 'rgba(6, 18, 48, 0.16)',
} as const;
