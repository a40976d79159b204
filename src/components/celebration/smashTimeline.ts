export const FRAME_RATE = 60;

/** Frame numbers, shared by the script that generates the Lottie files and the haptics that follow them. */
export const SMASH_FRAMES = {
  windUp: 7,
  swing: 18,
  impact: 23,
  burst: 32,
  close: 77,
  rejoin: 83,
  land: 99,
  end: 114,
};
