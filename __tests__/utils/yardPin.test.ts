import { resolvePin, toPinFields } from '@utils/yardPin';

const ADDRESS = '8 Alder Road, Avon, CT 06001';
const HOUSE = { lat: 41.81, lng: -72.84 };
const CENTROID = { lat: 41.79, lng: -72.86 };
const CONFIRMED_YARD = { ...HOUSE, address: ADDRESS, isPinConfirmed: true };
const ZIP_RESULT = { ...CENTROID, precision: 'postal_code' } as const;

function getSavedPin(inputs: Partial<Parameters<typeof resolvePin>[0]>) {
  const defaults = { placedPin: null, address: ADDRESS, savedYard: undefined, geocode: undefined };
  return toPinFields(resolvePin({ ...defaults, ...inputs }));
}

describe('resolvePin', () => {
  it('leaves a ZIP centroid unconfirmed', () => {
    expect(getSavedPin({ geocode: ZIP_RESULT })).toEqual({ ...CENTROID, isPinConfirmed: false });
  });

  it('confirms a match of the street address', () => {
    expect(getSavedPin({ geocode: { ...HOUSE, precision: 'address' } }).isPinConfirmed).toBe(true);
  });

  it('prefers the pin that the user placed to the lookup', () => {
    expect(getSavedPin({ placedPin: HOUSE, geocode: ZIP_RESULT })).toEqual({
      ...HOUSE,
      isPinConfirmed: true,
    });
  });

  it('keeps a confirmed pin while the address is unchanged', () => {
    expect(getSavedPin({ savedYard: CONFIRMED_YARD, geocode: ZIP_RESULT })).toEqual({
      ...HOUSE,
      isPinConfirmed: true,
    });
  });

  it('keeps the position but not its confirmation when the address changes within the area', () => {
    const inputs = { savedYard: CONFIRMED_YARD, address: '9 Alder Road', geocode: ZIP_RESULT };

    expect(getSavedPin(inputs)).toEqual({ ...HOUSE, isPinConfirmed: false });
  });

  it('replaces the pin when the address moves to another area', () => {
    const geocode = { lat: 39.8, lng: -89.6, precision: 'city' } as const;

    expect(getSavedPin({ savedYard: CONFIRMED_YARD, address: '1 Elm St', geocode }).lat).toBe(39.8);
  });

  it('drops the old centroid when a changed address cannot be looked up', () => {
    const savedYard = { ...CENTROID, address: ADDRESS, isPinConfirmed: false };

    expect(getSavedPin({ savedYard, address: '1 Elm St' }).lat).toBeNull();
  });
});
