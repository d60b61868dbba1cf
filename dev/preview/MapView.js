// A schematic map in SVG: a grid, the route and the markers in Mercator projection, with no map tiles.
import { getMapRegion, normalizeLongitude } from '@cellhaul/mobile/adapters/mapRegion.js';
import { useId, useState } from 'react';
import { View } from 'react-native';

const RADIANS_PER_DEGREE = Math.PI / 180;
const PADDING_PX = 44;
const PIN_PATH = 'M0 0C-4-7-10-11-10-18a10 10 0 0 1 20 0C10-11 4-7 0 0Z';
const LIGHT_COLORS = { background: '#E4EDEC', minorLine: '#DAE5E4', majorLine: '#C8D7D5', outline: '#FFFFFF' };
const DARK_COLORS = { background: '#121C1E', minorLine: '#182527', majorLine: '#233436', outline: '#0A0E0F' };

function projectMercator({ latitude, longitude }, region) {
  const x = normalizeLongitude(longitude - region.longitude) * RADIANS_PER_DEGREE;
  return { x, y: -Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) };
}

function getExtent(values) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { center: (minimum + maximum) / 2, span: Math.max(maximum - minimum, 1e-6) };
}

/** Returns a function that maps a coordinate to pixels so that all `coordinates` fit in the view. */
function createProjection(coordinates, { width, height }) {
  const region = getMapRegion(coordinates);
  const points = coordinates.map((coordinate) => projectMercator(coordinate, region));
  const xExtent = getExtent(points.map((point) => point.x));
  const yExtent = getExtent(points.map((point) => point.y));
  const scale = Math.min((width - 2 * PADDING_PX) / xExtent.span, (height - 2 * PADDING_PX) / yExtent.span);
  return (coordinate) => {
    const { x, y } = projectMercator(coordinate, region);
    return [width / 2 + (x - xExtent.center) * scale, height / 2 + (y - yExtent.center) * scale];
  };
}

export function MapView({ markers = [], route = [], routeColor, isDark, style }) {
  const [size, setSize] = useState(null);
  const gridId = useId();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const projectCoordinate = size && createProjection([...markers, ...route], size);
  const routePoints = size && route.map(projectCoordinate).join(' ');

  return (
    <View
      style={[{ backgroundColor: colors.background, overflow: 'hidden' }, style]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && (
        <svg width={size.width} height={size.height} style={{ position: 'absolute' }} aria-label="Map">
          <pattern id={gridId} width="80" height="80" x="30" y="20" patternUnits="userSpaceOnUse">
            <path d="M20 0v80M40 0v80M60 0v80M0 20h80M0 40h80M0 60h80" stroke={colors.minorLine} />
            <path d="M.5 0v80M0 .5h80" stroke={colors.majorLine} />
          </pattern>
          <rect width="100%" height="100%" fill={`url(#${gridId})`} />
          <g fill="none" strokeLinecap="round" strokeLinejoin="round">
            <polyline points={routePoints} stroke={colors.outline} strokeWidth="7" />
            <polyline points={routePoints} stroke={routeColor} strokeWidth="3.5" />
          </g>
          {markers.map((marker) => (
            <g
              key={marker.id}
              role={marker.onPress ? 'button' : 'img'}
              aria-label={marker.title}
              transform={`translate(${projectCoordinate(marker)})`}
              cursor={marker.onPress && 'pointer'}
              onClick={() => marker.onPress?.()}
            >
              <ellipse rx="6" ry="2.5" opacity="0.25" />
              <path d={PIN_PATH} fill={marker.color} stroke={colors.outline} strokeWidth="1.5" />
              <circle cy="-18" r="3.5" fill={colors.outline} />
            </g>
          ))}
        </svg>
      )}
    </View>
  );
}
