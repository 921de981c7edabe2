import type { Region } from 'react-native-maps';

import { METERS_PER_DEGREE_LATITUDE } from '@utils/distance';

import type { Coordinates, MapProps } from '../../types';

const PADDING_FACTOR = 1.5;
/** About 220 m, which shows a yard with its neighbours. */
const MIN_SPAN_DEGREES = 0.002;
const CONTIGUOUS_US: Region = {
  latitude: 39,
  longitude: -97,
  latitudeDelta: 30,
  longitudeDelta: 55,
};

function getCircleCorners({ center, radiusM }: NonNullable<MapProps['circle']>): Coordinates[] {
  const latRadius = radiusM / METERS_PER_DEGREE_LATITUDE;
  const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
  return [
    { lat: center.lat - latRadius, lng: center.lng - lngRadius },
    { lat: center.lat + latRadius, lng: center.lng + lngRadius },
  ];
}

function measureRange(values: number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** Unlike the library's `fitToCoordinates`, a region can be applied before the map has a layout. */
export function getContentRegion({
  markers = [],
  path = [],
  circle,
  pin,
}: Pick<MapProps, 'markers' | 'path' | 'circle' | 'pin'>): Region {
  const points = [
    ...markers,
    ...path,
    ...(circle ? getCircleCorners(circle) : []),
    ...(pin ? [pin] : []),
  ];
  if (points.length === 0) {
    return CONTIGUOUS_US;
  }
  const lat = measureRange(points.map(point => point.lat));
  const lng = measureRange(points.map(point => point.lng));
  // MapKit raises an exception for a span beyond these limits.
  return {
    latitude: lat.center,
    longitude: lng.center,
    latitudeDelta: Math.min(lat.span, 180),
    longitudeDelta: Math.min(lng.span, 360),
  };
}
