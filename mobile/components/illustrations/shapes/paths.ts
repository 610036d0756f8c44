/** One blade of a rotor with radius 50 and its hub at the origin. */
export const BLADE_PATH = 'M-2 0C-13-10-21-25-15-39C-10-51 11-53 22-44C31-36 22-26 14-19C8-14 5-7 3 0Z';

export const BLADE_ANGLES = [0, 90, 180, 270];

/** The gable wall of a barn, 88 wide and 86 high, with the middle of its base at the origin. */
export const GABLE_PATH = 'M-44 0V-45L-30-72L0-86L30-72L44-45V0Z';
