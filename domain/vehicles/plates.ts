/** The form in which plates are compared: upper-case letters and digits of any script. */
export const normalisePlate = (plate: string) =>
  plate
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
