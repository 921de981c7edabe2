import type { ReactElement } from 'react';
import { Button, Pressable, TextInput, View } from 'react-native';

import type { DatePickerProps, MapProps } from '@services/device/types';

/** A map without graphics. `fireEvent(map, 'pinChange', coordinates)` moves its pin. */
export function FakeMapView({
  accessibilityLabel,
  markers = [],
  onMarkerPress,
}: MapProps): ReactElement {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** `fireEvent.changeText` on the field labelled "Date picker" confirms a date. */
export function FakeDatePicker({ value, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  return (
    <View>
      <TextInput aria-label="Date picker" value={value} onChangeText={onConfirm} />
      <Button title="Dismiss date picker" onPress={onDismiss} />
    </View>
  );
}
