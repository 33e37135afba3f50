// A legal dong code is 2 digits of province, 3 of district, 3 of 읍, 면 or 동,
// and 2 of 리.
const leading = digits => code => code.slice(0, digits).padEnd(10, '0');

export const provinceCodeOf = leading(2);
export const districtCodeOf = leading(5);
export const dongCodeOf = leading(8);
