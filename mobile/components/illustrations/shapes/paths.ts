/** One blade of a rotor with radius 50 and its hub at the origin. */
export const BLADE_PATH =
  'M-6-12.6C-12-22-12-36-5-46C-1-51 17-49 24-44C29-40 25-34 19-30C12-25 7-19 5-13A14 14 0 0 0-6-12.6Z';

export const BLADE_ANGLES = [0, 72, 144, 216, 288];

/** The gable wall of a barn, 88 wide and 86 high, with the middle of its base at the origin. */
export const GABLE_PATH = 'M-44 0V-45L-30-72L0-86L30-72L44-45V0Z';
