import type { Coordinates } from './common';

/** `primary` is evergreen, `accent` gold, `success` green, `danger` red and `muted` grey. */
export type MapTone = 'primary' | 'accent' | 'success' | 'danger' | 'muted';

export interface MapMarker extends Coordinates {
  id: string;
  tone: MapTone;
  /** Up to three characters inside the marker, such as the stop number. A dot when absent. */
  label?: string;
  /** Draws the marker beside its coordinate, so that two markers at one spot both show. */
  side?: 'left' | 'right';
  accessibilityLabel: string;
}

/**
 * The map fills its parent, which must have a height. It fits the camera to all of its content,
 * at first and whenever the content's coordinates change, except when the user moved the pin.
 */
export interface MapProps {
  accessibilityLabel: string;
  markers?: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  /** A dashed line through these points. */
  path?: Coordinates[];
  circle?: { center: Coordinates; radiusM: number };
  pin?: Coordinates | null;
  /** When present, the user can drag `pin`, or tap the map to set it. */
  onPinChange?: (coordinates: Coordinates) => void;
  /** False ignores all touches, for a map inside a scroll view or a button. Default true. */
  isInteractive?: boolean;
}

/** Shows the system's date dialog for as long as it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onDismiss: () => void;
}
