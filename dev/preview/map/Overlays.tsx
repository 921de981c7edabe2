import type { ReactElement } from 'react';

import type { Coordinates, MapProps, MapTone } from '@services/device/types';

import { type Camera, toPixels } from './projection';

const TONE_COLORS: Record<MapTone, string> = {
  primary: '#0c3b2e',
  accent: '#f5a623',
  success: '#15803d',
  danger: '#b91c1c',
  muted: '#64748b',
};
const MARKER_RADIUS = 13;
const SIDE_OFFSETS = { left: -MARKER_RADIUS, right: MARKER_RADIUS };
const PIN_OUTLINE = 'M0 0C-4-8-13-15-13-25a13 13 0 0 1 26 0C13-15 4-8 0 0Z';

type OverlaysProps = Pick<MapProps, 'circle' | 'markers' | 'onMarkerPress' | 'path' | 'pin'> & {
  camera: Camera;
};

export function Overlays({
  camera,
  circle,
  markers = [],
  onMarkerPress,
  path = [],
  pin,
}: OverlaysProps): ReactElement {
  function getTransform(coordinates: Coordinates, offsetX = 0): string {
    const { x, y } = toPixels(coordinates, camera);
    return `translate(${x + offsetX} ${y})`;
  }

  const pathPoints = path.map(point => toPixels(point, camera)).map(({ x, y }) => `${x},${y}`);
  return (
    <>
      {circle && (
        <circle
          transform={getTransform(circle.center)}
          r={circle.radiusM / camera.metersPerPixel}
          fill={TONE_COLORS.success}
          fillOpacity={0.13}
          stroke={TONE_COLORS.success}
          strokeDasharray="4 3"
        />
      )}
      <polyline
        points={pathPoints.join(' ')}
        fill="none"
        stroke={TONE_COLORS.primary}
        strokeWidth={2}
        strokeDasharray="3 5"
        strokeLinecap="round"
      />
      {pin && (
        <g
          transform={getTransform(pin)}
          data-testid="map-pin"
          data-lat={pin.lat}
          data-lng={pin.lng}
        >
          <ellipse rx={7} ry={2.5} opacity={0.2} />
          <path d={PIN_OUTLINE} fill={TONE_COLORS.primary} stroke="white" strokeWidth={2} />
          <circle cy={-25} r={5} fill={TONE_COLORS.accent} />
        </g>
      )}
      {markers.map(marker => (
        <g
          key={marker.id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          transform={getTransform(marker, marker.side ? SIDE_OFFSETS[marker.side] : 0)}
          onClick={() => onMarkerPress?.(marker.id)}
          onPointerDown={event => onMarkerPress && event.stopPropagation()}
        >
          <circle
            r={marker.label ? MARKER_RADIUS : 7}
            fill={TONE_COLORS[marker.tone]}
            stroke="white"
            strokeWidth={2}
          />
          <text
            dy="0.36em"
            textAnchor="middle"
            fontFamily="PlusJakartaSans-ExtraBold"
            fontSize={12}
            fill={marker.tone === 'accent' ? TONE_COLORS.primary : 'white'}
          >
            {marker.label}
          </text>
        </g>
      ))}
    </>
  );
}
