// An address is a lot in a legal dong or 리: 1111010100-89-17.

export const addressKeyOf = (regionCode, lot) => `${regionCode}-${lot}`;

export const readAddressKey = addressKey => {
  const [, regionCode, lot] = /^(\d{10})-(.+)$/.exec(addressKey) ?? [];
  return lot ? { regionCode, lot } : null;
};
